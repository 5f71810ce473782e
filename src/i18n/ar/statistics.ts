import type { ArabicTranslation } from '../ArabicTranslation';
import type { statistics as english } from '../en/statistics';

export const statistics: ArabicTranslation<typeof english> = {};
