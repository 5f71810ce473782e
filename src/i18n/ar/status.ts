import type { ArabicTranslation } from '../ArabicTranslation';
import type { status as english } from '../en/status';

export const status: ArabicTranslation<typeof english> = {
  power: { pause: 'إيقاف', resume: 'استئناف' },
  name: {
    service_off: 'الخدمة متوقفة',
    service_not_responding: 'الخدمة لا تستجيب',
    paused: 'متوقف مؤقتاً',
    fare_not_set: 'لم تحدّد الأجرة',
    no_access: 'غير مفعّل',
    apps_not_installed: 'لا يوجد تطبيق سائق',
    apps_off: 'التطبيقات مطفأة',
    app_unreadable: 'تتعذّر قراءة الطلبات',
    running: 'يعمل',
  },
  banner: {
    service_off: {
      title: 'لقطة لا يرى طلباتك',
      message: 'خدمته متوقفة في إعدادات إمكانية الوصول.',
      action: 'شغّل الخدمة',
    },
    service_not_responding: {
      title: 'هاتفك أوقف الخدمة',
      message: 'من إعدادات إمكانية الوصول، أطفئ لقطة ثم شغّله من جديد.',
      action: 'افتح إعدادات إمكانية الوصول',
    },
    paused: {
      title: 'لقطة متوقف مؤقتاً',
      message: 'تُحفظ الطلبات في السجل، ولا يُقبل أي منها.',
      action: 'استأنف القبول',
    },
    fare_not_set: {
      title: 'حدّد أجرتك لتبدأ',
      message: 'لن يقبل لقطة أي طلب قبل أن يعرف الأجرة التي تناسبك.',
      action: 'حدّد أجرتك',
    },
    no_access: {
      title: 'لقطة يحتاج إلى تفعيل',
      message: 'لا يقبل لقطة الطلبات إلا وهو مفعّل.',
      action: 'فعّل لقطة',
    },
    apps_not_installed: {
      title: 'لم نجد تطبيق سائق مدعوماً',
      message: 'ثبّت تطبيق السائق على هذا الهاتف. وإن كان مثبّتاً فأخبرنا.',
      action: 'راسل الدعم',
    },
    apps_off: {
      title: 'لم تشغّل أي تطبيق',
      message: 'يقبل لقطة طلبات التطبيقات التي تشغّلها فقط.',
      action: 'شغّل {{app}}',
    },
    app_unreadable: {
      title: 'لقطة لا يستطيع قراءة {{app}}',
      message: 'ربما تغيّرت شاشته. اقبل طلباته بنفسك حالياً.',
      action: 'راسل الدعم',
    },
  },
  warning: {
    notifications: {
      title: 'الإشعارات متوقفة',
      message: 'لن ترى الرحلات المقبولة. اضغط لتشغيلها.',
    },
    battery: { title: 'توفير البطارية قد يوقف لقطة', message: 'اضغط ليبقى يعمل طوال الدوام.' },
    storage: {
      title: 'تعذّر الحفظ على هاتفك',
      message: 'قد تضيع آخر التغييرات. أفرغ مساحة ثم اضغط لإعادة المحاولة.',
    },
    notInstalled: {
      title: 'لم نجد {{app}} على هاتفك',
      message: 'ثبّته أو أطفئه هنا. إن كان مثبّتاً فاضغط لمراسلة الدعم.',
    },
    ending_soon: { title: 'ترخيصك ينتهي قريباً', message: 'اضغط ليستمر قبول الطلبات.' },
    grace: {
      title: 'ترخيصك يحتاج إلى تجديد',
      message: 'سيتوقف القبول خلال أقل من يوم. اضغط للتجديد.',
    },
    expired: { title: 'انتهى ترخيصك', message: 'اضغط للتجديد.' },
    revoked: { title: 'تم إيقاف ترخيصك', message: 'اضغط لتفعيل لقطة من جديد.' },
  },
};
