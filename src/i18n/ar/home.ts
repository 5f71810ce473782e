import type { ArabicTranslation } from '../ArabicTranslation';
import type { home as english } from '../en/home';

export const home: ArabicTranslation<typeof english> = {
  greeting: { morning: 'صباح الخير', afternoon: 'مساء الخير', evening: 'مساء الخير' },
  settings: 'الإعدادات',
  service: { running: 'الخدمة تعمل', off: 'الخدمة متوقفة', disconnected: 'لا تستجيب' },
  access: {
    none: 'غير مفعّل',
    subscribed: 'مشترك',
    grace: 'جدّد الآن',
    expired: 'الترخيص منتهٍ',
    revoked: 'الترخيص موقوف',
  },
  todayFares: 'الأجور المقبولة اليوم',
  masterSwitch: {
    label: 'القبول التلقائي',
    running: 'يقبل ما يطابق شروطك',
    paused: 'لا تُقبل أي طلبات الآن',
  },
  source: {
    letter: { A: 'أ', B: 'ب' },
    lastOffer: 'آخر طلب {{elapsedTime}}',
    noOffer: 'لم يصل أي طلب بعد',
    notInstalled: 'غير مثبّت على هاتفك',
  },
  secondApp: {
    title: 'إيقاف مؤقت بعد كل رحلة مقبولة؟',
    message:
      'مع تشغيل تطبيقين قد تُقبل لك رحلتان في وقت واحد. يستطيع لقطة أن يتوقف بعد كل رحلة حتى تستأنفه.',
    confirm: 'نعم',
    decline: 'لا، شكراً',
  },
  rule: { fare: 'الأجرة', pickup: 'وقت الوصول' },
  latestOffers: 'آخر الطلبات',
  seeAll: 'عرض الكل',
  empty: {
    title: 'لا طلبات بعد',
    message: 'ابدأ استقبال الطلبات في تطبيق السائق، وسيظهر هنا كل طلب يقرؤه لقطة.',
  },
};
