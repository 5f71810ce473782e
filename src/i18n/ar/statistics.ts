import type { ArabicTranslation } from '../ArabicTranslation';
import type { statistics as english } from '../en/statistics';

export const statistics: ArabicTranslation<typeof english> = {
  title: 'الإحصاءات',
  subtitle: 'الطلبات التي وصلتك والمقبول منها.',
  period: { label: 'الفترة', today: 'اليوم', last7Days: '7 أيام', last30Days: '30 يوماً' },
  totalFares: 'مجموع الأجور المقبولة',
  figure: { received: 'الطلبات', accepted: 'المقبولة', average: 'المتوسط', rate: 'النسبة' },
  reasons: 'أسباب عدم القبول',
  chart: {
    hour: { title: 'الأجور المقبولة حسب الساعة', best: 'أفضل ساعة: {{time}} · {{fare}}' },
    day: { title: 'الأجور المقبولة حسب اليوم', best: 'أفضل يوم: {{time}} · {{fare}}' },
  },
  note: {
    JOD: 'نحسب الأجور بالدينار كما ظهرت في الطلبات، وهي ليست دخلك بعد العمولة والإلغاءات.',
    SAR: 'نحسب الأجور بالريال كما ظهرت في الطلبات، وهي ليست دخلك بعد العمولة والإلغاءات.',
  },
  empty: {
    today: 'لا طلبات اليوم',
    last7Days: 'لا طلبات في آخر 7 أيام',
    last30Days: 'لا طلبات في آخر 30 يوماً',
    message: 'تظهر أرقامك هنا مع أول طلب يقرؤه لقطة.',
  },
};
