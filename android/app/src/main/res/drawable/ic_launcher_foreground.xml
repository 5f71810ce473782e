<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group
        android:translateX="12"
        android:translateY="12.5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M12,1.5 C7.3,1.5 3.5,5.2 3.5,9.9 C3.5,15.6 9.3,20.6 12,22.5 C14.7,20.6 20.5,15.6 20.5,9.9 C20.5,5.2 16.7,1.5 12,1.5 Z M7.5,11 A1.1,1.1 0 0 1 9.06,9.44 L10.9,11.28 L14.94,7.24 A1.1,1.1 0 0 1 16.5,8.8 L11.68,13.62 A1.1,1.1 0 0 1 10.12,13.62 Z" />
    </group>
</vector>
