<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">لقطة</string>
    <string name="accessibility_service_summary">يقبل الطلبات التي تطابق شروطك</string>
    <string name="accessibility_service_description">يقرأ تطبيق لقطة شاشات تطبيقات السائق المدعومة ويضغط «قبول» على الطلبات التي تطابق شروطك. لا يقرأ أي تطبيق آخر، ولا تغادر الأجرة والعناوين هذا الهاتف أبداً.</string>
    <string name="starting_title">لم يبدأ قبول الطلبات بعد</string>
    <string name="starting_body">جارٍ تشغيل لقطة. افتح التطبيق إذا بقيت هذه الرسالة.</string>

    <string name="status_channel">الحالة</string>
    <string name="ride_channel">الرحلات المقبولة</string>
    <string name="alert_channel">التنبيهات</string>
    <string name="service_off_title">الخدمة متوقفة</string>
    <string name="service_off_body">لا تُقرأ أي طلبات. اضغط لتشغيلها.</string>
</resources>
