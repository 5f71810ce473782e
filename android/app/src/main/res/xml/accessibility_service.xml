<?xml version="1.0" encoding="utf-8"?>
<!-- An empty packageNames would deliver the events of every app. -->
<accessibility-service xmlns:android="http://schemas.android.com/apk/res/android"
    android:accessibilityEventTypes="typeWindowStateChanged|typeWindowContentChanged"
    android:accessibilityFeedbackType="feedbackGeneric"
    android:accessibilityFlags="flagRetrieveInteractiveWindows|flagReportViewIds|flagIncludeNotImportantViews"
    android:canRetrieveWindowContent="true"
    android:description="@string/accessibility_service_description"
    android:isAccessibilityTool="false"
    android:notificationTimeout="0"
    android:packageNames="@string/driver_app_packages"
    android:settingsActivity="com.laqta.driver.MainActivity"
    android:summary="@string/accessibility_service_summary" />
