<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Laqta</string>
    <string name="accessibility_service_summary">Accepts ride offers that match your rules</string>
    <string name="accessibility_service_description">Laqta reads the screens of the supported driver apps and taps Accept on offers that match your rules. It reads no other app. Fares and addresses never leave this phone.</string>
    <string name="starting_title">Not accepting offers yet</string>
    <string name="starting_body">Laqta is starting. Open it if this message stays.</string>

    <!-- Used until JavaScript has supplied labels in the language chosen in the app. -->
    <string name="status_channel">Status</string>
    <string name="ride_channel">Accepted rides</string>
    <string name="alert_channel">Alerts</string>
    <string name="service_off_title">Service off</string>
    <string name="service_off_body">No offers are being read. Tap to turn it on.</string>
</resources>
