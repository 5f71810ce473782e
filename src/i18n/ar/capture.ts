import type { ArabicTranslation } from '../ArabicTranslation';
import type { capture as english } from '../en/capture';

export const capture: ArabicTranslation<typeof english> = {
  title: 'الشاشات الملتقطة',
  start: 'ابدأ الالتقاط',
  stop: 'أوقف الانتظار',
  privacyNote: 'قد تظهر عناوين في الشاشات الملتقطة، لذلك تبقى على هاتفك ولا يمكن مشاركتها.',
  empty: {
    title: 'لم تلتقط أي شاشة بعد',
    body: 'لقطة لا يقرأ الطلبات؟ احفظ شاشة طلب لترى ما يجده فيها.',
  },
  status: {
    armed: { title: 'بانتظار طلب', body: 'يتوقف تلقائياً بعد 5 دقائق' },
    triggered: { title: 'بانتظار تطبيق السائق', body: 'افتحه لتُحفظ شاشته فوراً' },
    saved: { title: 'تم حفظ الشاشة', body: 'افتحها من القائمة لترى ما قرأه لقطة.' },
    save_failed: { title: 'لم تُحفظ الشاشة', body: 'أفرغ مساحة على هاتفك وابدأ من جديد.' },
    timed_out: {
      title: 'لم يظهر أي طلب خلال 5 دقائق',
      body: 'ابدأ من جديد وأنت متصل في تطبيق السائق.',
    },
  },
  instructions: {
    switchApp: 'افتح تطبيق السائق.',
    waitForOffer: 'تُحفظ شاشة الطلب التالي تلقائياً.',
    captureNow: 'إذا لم تُحفظ، اسحب شريط الإشعارات واضغط «التقط الآن».',
  },
  serviceOff: {
    title: 'الخدمة لا تعمل',
    body: 'يحتاج لقطة إلى خدمة إمكانية الوصول ليحفظ الشاشة.',
    action: 'جهّز هاتفك',
  },
  listTitle: 'محفوظة على هاتفك',
  loadFailed: { title: 'تعذّرت قراءة الشاشات الملتقطة', body: 'لم يُحذف شيء. حاول مرة أخرى.' },
  deletion: {
    action: 'احذف الشاشة الملتقطة في {{time}}',
    question: 'حذف هذه الشاشة؟',
    message: 'ستُحذف من هاتفك نهائياً.',
    confirm: 'حذف',
    deleted: 'تم حذف الشاشة',
    failed: 'تعذّر حذف الشاشة. حاول مرة أخرى.',
  },
  detail: {
    title: 'شاشة ملتقطة',
    verdict: {
      readable: { title: 'لقطة يقرأ هذا الطلب', body: 'وجد كل ما يحتاجه ليقارنه بشروطك.' },
      incomplete: { title: 'جزء من الطلب ناقص', body: 'أخبر الدعم بالجزء الذي لم يظهر.' },
      idle: { title: 'لا يوجد طلب في هذه الشاشة', body: 'إذا كان أمامك طلب وقتها، راسل الدعم.' },
      unavailable: { title: 'الطلب لم يعد متاحاً', body: 'انتهى وقته أو أخذه سائق آخر.' },
    },
    fields: {
      fare: 'الأجرة',
      pickupMin: 'وقت الوصول للراكب',
      distanceKm: 'المسافة',
      pickup: 'مكان الراكب',
      destination: 'الوجهة',
      acceptControl: 'زر القبول',
    },
    found: 'موجود',
    notFound: 'غير موجود',
    structure: 'عناصر الشاشة',
    nodeCount_zero: 'لا عناصر',
    nodeCount_one: 'عنصر واحد',
    nodeCount_two: 'عنصران',
    nodeCount_few: '{{count}} عناصر',
    nodeCount_many: '{{count}} عنصراً',
    nodeCount_other: '{{count}} عنصر',
    node: { clickable: 'قابل للضغط', disabled: 'معطّل', hidden: 'مخفي' },
    unreadable: { title: 'تعذّر فتح هذه الشاشة', body: 'احذفها والتقط شاشة جديدة.' },
  },
};
