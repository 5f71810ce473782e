import type { ArabicTranslation } from '../ArabicTranslation';
import type { access as english } from '../en/access';

export const access: ArabicTranslation<typeof english> = {
  title: { withoutAccess: 'فعّل لقطة', withAccess: 'ترخيصك' },
  subtitle: {
    trialAvailable: 'جرّبه يوماً كاملاً قبل أن تدفع.',
    withoutAccess: 'قبول الطلبات يحتاج إلى ترخيص ساري المفعول.',
    withAccess: 'يستطيع لقطة قبول الطلبات المطابقة لشروطك.',
    endingSoon: 'جدّد قبل الانتهاء حتى لا يفوتك طلب مناسب.',
  },
  state: {
    none: 'غير مفعّل',
    active: 'مفعّل',
    ending_soon: 'ينتهي قريباً',
    grace: 'مهلة إضافية',
    expired: 'منتهٍ',
    revoked: 'موقوف',
  },
  kind: { trial: 'اليوم المجاني', key: 'مفتاح الترخيص', subscription: 'الاشتراك' },
  renewsIn: 'يتجدد بعد {{duration}}',
  period: { ends: 'موعد الانتهاء', renews: 'التجديد القادم', ended: 'انتهى الترخيص' },
  grace: {
    title: 'تعذّر التحقق من ترخيصك',
    message: 'يستمر لقطة في قبول الطلبات إلى أن يتصل بالخادم، وحتى {{time}} كحد أقصى.',
  },
  expired: {
    trial: 'انتهى يومك المجاني',
    key: 'انتهت مدة مفتاحك',
    subscription: 'انتهى اشتراكك',
    message: 'انتهى في {{time}}. الطلبات تُسجَّل، لكن لا يُقبل أي منها.',
  },
  revoked: {
    title: 'تم إيقاف ترخيصك',
    message: 'أُلغي أو نُقل إلى هاتف آخر. لا تُقبل أي طلبات على هذا الهاتف.',
  },
  trialOffer: {
    title: 'يوم مجاني',
    message: '24 ساعة برقم هاتفك فقط.',
    usedTitle: 'استخدمت يومك المجاني',
    usedMessage: 'يوم واحد لكل هاتف ولكل رقم',
  },
  plans: {
    title: 'اختر اشتراكك',
    titleAfterTrial: 'أو اشترك',
    monthly: 'شهري',
    quarterly: 'كل 3 أشهر',
    renewsMonthly: 'يتجدد كل شهر',
    monthlyPrice: '{{amount}} {{currency}} شهرياً',
    saving: 'وفّر {{percent}}%',
    subscribe: 'اشترك',
    purchasing: 'بانتظار Google Play…',
    terms: 'يتجدد حتى تلغيه من Google Play.',
    startsToday: 'يبدأ الاشتراك اليوم، ولا تُضاف إليه مدتك المتبقية.',
    loading: 'جارٍ تحميل الأسعار',
    error: { title: 'تعذّر تحميل الأسعار', message: 'تأكد من الإنترنت وحاول مرة أخرى.' },
    unavailable: {
      title: 'متجر Google Play غير متاح',
      message: 'للاشتراك يلزم وجود المتجر على هاتفك وتسجيل الدخول إليه بحسابك.',
    },
  },
  purchase: {
    pending: {
      title: 'بانتظار الدفع',
      message: 'أكمل الدفع حسب تعليمات المتجر. يبدأ اشتراكك فور وصول المبلغ.',
    },
    confirming: {
      title: 'جارٍ تأكيد الدفع',
      message: 'لا تدفع مرة ثانية. يواصل لقطة المحاولة حتى لو خرجت من هذه الشاشة.',
    },
    refused: {
      title: 'تعذّر تأكيد الدفع',
      message: 'يعيد Google Play المبلغ غير المؤكَّد بعد ثلاثة أيام.',
    },
    owned: {
      title: 'لديك اشتراك على حسابك',
      message: 'اضغط «استعادة» ليعمل على هذا الهاتف، وسيتوقف على أي هاتف آخر.',
    },
    cancelled: { title: 'تم إلغاء الشراء', message: 'لم يُخصم منك أي مبلغ.' },
    store_error: {
      title: 'حدثت مشكلة في Google Play',
      message: 'تأكد من الإنترنت وحاول مرة أخرى.',
    },
    nothing_to_restore: {
      title: 'لا يوجد اشتراك لاستعادته',
      message: 'تأكد أنك مسجّل في Google Play بالحساب الذي دفعت منه.',
    },
    restore: 'استعادة',
    restoring: 'جارٍ الاستعادة…',
    manage: 'إدارة الاشتراك',
    manageHint: 'الدفع والتجديد من Google Play',
    manageFailed: 'تعذّر فتح Google Play',
  },
  action: {
    checkAgain: 'تحقّق مرة أخرى',
    checking: 'جارٍ التحقق…',
    notNow: 'ليس الآن',
    seePlans: 'عرض الاشتراكات',
    support: 'راسل الدعم',
  },
  unchanged: 'لا جديد حتى الآن',
  link: { key: 'لديّ مفتاح', keyHint: 'تفعيل مفتاح الترخيص', help: 'تحتاج مساعدة؟' },
  failure: {
    unreachable: {
      title: 'تعذّر الاتصال بالخادم، حاول مرة أخرى',
      message: 'تأكد أن بيانات الهاتف أو الواي فاي تعمل.',
    },
    rate_limited: { title: 'محاولات كثيرة', message: 'انتظر دقيقة ثم حاول مرة أخرى.' },
  },
  trial: {
    heading: 'جرّب لقطة 24 ساعة',
    message: 'بلا بطاقة وبلا دفع. يُحسب الوقت من الآن، فالأفضل أن تبدأ مع بداية دوامك.',
    label: 'رقم هاتفك',
    placeholder: { JO: '07X XXX XXXX', SA: '05X XXX XXXX' },
    hint: 'رقم أردني أو سعودي',
    note: 'نحفظ رقمك فقط لنمنح يوماً مجانياً واحداً لكل رقم ولكل هاتف.',
    submit: 'ابدأ اليوم المجاني',
    sending: 'جارٍ البدء…',
    error: {
      empty: 'أدخل رقم هاتفك.',
      invalid_characters: 'استخدم الأرقام فقط.',
      unsupported_country: 'نقبل الأرقام الأردنية والسعودية فقط.',
      not_mobile: 'يبدأ الرقم بـ 077 أو 078 أو 079 في الأردن، وبـ 05 في السعودية.',
      too_short: 'الرقم ناقص. تأكد من كتابته كاملاً.',
      too_long: 'الرقم أطول من اللازم. احذف الخانات الزائدة.',
    },
    refusal: {
      invalid_number: {
        title: 'لم يُقبل هذا الرقم',
        message: 'تأكد منه، أو جرّب رقماً أردنياً أو سعودياً آخر.',
      },
      number_used: {
        title: 'هذا الرقم استخدم يومه المجاني',
        message: 'لكل رقم يوم واحد. اشترك لتواصل استخدام لقطة.',
      },
      device_used: {
        title: 'هذا الهاتف استخدم يومه المجاني',
        message: 'لكل هاتف يوم واحد. اشترك لتواصل استخدام لقطة.',
      },
      expired: { title: 'انتهى يومك المجاني', message: 'اشترك لتواصل استخدام لقطة.' },
    },
  },
  key: {
    heading: 'أدخل مفتاحك',
    message: 'اكتبه أو الصقه، وهو من 16 حرفاً ورقماً.',
    label: 'المفتاح',
    placeholder: 'XXXX-XXXX-XXXX-XXXX',
    progress: '{{characterCount}} من {{keyLength}}',
    paste: 'لصق',
    clipboardEmpty: 'انسخ المفتاح أولاً ثم اضغط «لصق»',
    note: 'يعمل المفتاح على هاتف واحد، وتُضاف أيامه بعد يومك المجاني أو مفتاحك السابق.',
    submit: 'تفعيل المفتاح',
    sending: 'جارٍ التفعيل…',
    error: {
      empty: 'أدخل المفتاح أولاً.',
      invalid_characters: 'المفتاح أرقام وحروف إنجليزية فقط، ولا يأتي فيه حرف U أبداً.',
      too_short: 'المفتاح ناقص. يتكوّن من 16 حرفاً ورقماً.',
      too_long: 'المفتاح أطول من اللازم. يتكوّن من 16 حرفاً ورقماً.',
    },
    refusal: {
      unknown: { title: 'لم نجد هذا المفتاح', message: 'راجع كل حرف ورقم ثم حاول مرة أخرى.' },
      used_elsewhere: {
        title: 'المفتاح مستخدم على هاتف آخر',
        message: 'إن غيّرت هاتفك فالدعم ينقل لك المفتاح.',
      },
      revoked: { title: 'هذا المفتاح ملغى', message: 'إن كان ذلك بالخطأ فراسل الدعم.' },
      expired: { title: 'انتهت مدة هذا المفتاح', message: 'أدخل مفتاحاً آخر أو اشترك.' },
    },
  },
  success: {
    title: { trial: 'بدأ يومك المجاني', key: 'تم تفعيل مفتاحك', subscription: 'تم تفعيل اشتراكك' },
    fareMissing: 'بقيت خطوة واحدة: حدّد الأجرة التي تقبلها.',
    setFare: 'حدّد أجرتك',
    openHome: 'إلى الرئيسية',
  },
  notice: {
    last_day: {
      title: 'ينتهي ترخيصك خلال يوم',
      body: 'يتوقف قبول الطلبات في {{date}} الساعة {{time}}. اضغط للتجديد.',
    },
    last_hour: {
      title: 'ينتهي ترخيصك الساعة {{time}}',
      body: 'اضغط للتجديد ليستمر لقطة في قبول الطلبات.',
    },
    stopped: {
      title: 'توقف لقطة عن قبول الطلبات',
      body: 'لم يعد مفعّلاً على هذا الهاتف. اقبل الطلبات بنفسك أو اضغط للتجديد.',
    },
  },
};
