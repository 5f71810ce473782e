import type { ArabicTranslation } from '../ArabicTranslation';
import type { offer as english } from '../en/offer';

export const offer: ArabicTranslation<typeof english> = {
  source: { A: 'تطبيق السائق أ', B: 'تطبيق السائق ب' },
  currency: { JOD: 'د.أ', SAR: 'ر.س' },
  money: '{{amount}} {{currency}}',
  minutes_zero: '{{count}} دقيقة',
  minutes_one: 'دقيقة',
  minutes_two: 'دقيقتان',
  minutes_few: '{{count}} دقائق',
  minutes_many: '{{count}} دقيقة',
  minutes_other: '{{count}} دقيقة',
  distance: '{{distance}} كم',
  notShown: 'غير ظاهر',
  outcome: { accepted: 'مقبول', rejected: 'مرفوض', failed: 'تعذّر قبوله', pending: 'قيد التأكيد' },
  reason: {
    fare_below_min: 'الأجرة أقل من حدّك',
    fare_out_of_range: 'الأجرة خارج نطاقك',
    pickup_too_far: 'الراكب بعيد',
    app_disabled: 'التطبيق مطفأ في لقطة',
    paused: 'متوقف مؤقتاً',
    no_licence: 'لقطة غير مفعّل',
    parse_error: 'تعذّرت قراءة الطلب',
    tap_failed: 'لم يتأكد القبول',
  },
};
