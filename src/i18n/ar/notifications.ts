import type { ArabicTranslation } from '../ArabicTranslation';
import type { notifications as english } from '../en/notifications';

export const notifications: ArabicTranslation<typeof english> = {
  channel: { status: 'الحالة', rides: 'الرحلات المقبولة', alerts: 'التنبيهات' },
  action: { pause: 'إيقاف مؤقت', resume: 'استئناف', capture: 'التقط الآن' },
  status: {
    service_off: { title: 'الخدمة متوقفة', body: 'لا تُقرأ أي طلبات. اضغط لتشغيلها.' },
    service_not_responding: {
      title: 'الخدمة لا تستجيب',
      body: 'لا تُقرأ أي طلبات. اضغط لإصلاحها.',
    },
    paused: { title: 'متوقف مؤقتاً — المقبولة اليوم: {{count}}', body: 'لا تُقبل أي طلبات الآن.' },
    fare_not_set: { title: 'لم تحدّد الأجرة', body: 'حدّد أجرتك ليبدأ قبول الطلبات.' },
    no_access: { title: 'لقطة غير مفعّل', body: 'لا تُقبل أي طلبات. اضغط للتفعيل.' },
    apps_not_installed: {
      title: 'لا يوجد تطبيق سائق',
      body: 'لم نجد تطبيق سائق مدعوماً على هاتفك.',
    },
    apps_off: { title: 'التطبيقات مطفأة في لقطة', body: 'شغّل تطبيقاً لقبول طلباته.' },
    app_unreadable: {
      title: 'تتعذّر قراءة الطلبات',
      body: 'تابع تطبيق السائق واقبل الطلبات بنفسك.',
    },
    running: { title: 'يعمل — المقبولة اليوم: {{count}}', body: 'يقبل الطلبات المطابقة لشروطك.' },
  },
  ride: {
    accepted: 'تم قبول رحلة · {{fare}}',
    unconfirmed: 'لم يتأكد القبول، تحقّق من التطبيق',
    pickup: 'من: {{pickup}}',
    destination: 'إلى: {{destination}}',
    paused: 'لقطة متوقف مؤقتاً. استأنف عندما تصبح متاحاً.',
  },
  unreadable: {
    title: 'لقطة لا يستطيع قراءة {{app}}',
    body: 'تعذّرت قراءة آخر طلباته. اقبلها بنفسك حالياً وراسل الدعم.',
  },
  capture: {
    armed: 'ستُحفظ شاشة الطلب التالي على هاتفك.',
    saved: { title: 'تم حفظ الشاشة', body: 'تبقى على هاتفك فقط. اضغط لعرضها.' },
    save_failed: { title: 'لم تُحفظ الشاشة', body: 'أفرغ مساحة على هاتفك وحاول مرة أخرى.' },
    timed_out: { title: 'توقف الالتقاط', body: 'لم يظهر أي طلب خلال 5 دقائق.' },
  },
};
