import type { ArabicTranslation } from '../ArabicTranslation';
import type { common as english } from '../en/common';

export const common: ArabicTranslation<typeof english> = {
  appName: 'لقطة',
  back: 'رجوع',
  cancel: 'إلغاء',
  close: 'إغلاق',
  continue: 'متابعة',
  retry: 'حاول مرة أخرى',
  loading: 'جارٍ التحميل',
  offline: 'بلا إنترنت',
  step: 'الخطوة {{stepNumber}} من {{stepCount}}',
  tab: { Home: 'الرئيسية', Rules: 'الشروط', History: 'السجل', Statistics: 'الإحصاءات' },
  launch: {
    storageFailed: {
      title: 'تعذّر فتح إعداداتك المحفوظة',
      message: 'لم يُحذف شيء، لكن لقطة لن يقبل أي طلب حتى تُفتح. إن تكرر ذلك فأعد تشغيل هاتفك.',
    },
    crashed: { title: 'حدث خطأ', message: 'تعذّر عرض هذه الشاشة. شروطك وسجلّك محفوظان.' },
  },
  date: {
    today: 'اليوم',
    yesterday: 'أمس',
    dateAndTime: '{{date}}، {{time}}',
    weekdayAndDate: '{{weekday}}، {{date}}',
  },
  // The duals are genitive, as after a preposition. Drivers also say them so after «باقي».
  duration: {
    minutes_zero: '{{count}} دقيقة',
    minutes_one: 'دقيقة',
    minutes_two: 'دقيقتين',
    minutes_few: '{{count}} دقائق',
    minutes_many: '{{count}} دقيقة',
    minutes_other: '{{count}} دقيقة',
    hours_zero: '{{count}} ساعة',
    hours_one: 'ساعة',
    hours_two: 'ساعتين',
    hours_few: '{{count}} ساعات',
    hours_many: '{{count}} ساعة',
    hours_other: '{{count}} ساعة',
    days_zero: '{{count}} يوم',
    days_one: 'يوم',
    days_two: 'يومين',
    days_few: '{{count}} أيام',
    days_many: '{{count}} يوماً',
    days_other: '{{count}} يوم',
    ago: 'قبل {{duration}}',
    justNow: 'قبل لحظات',
    remaining: 'باقي {{duration}}',
  },
};
