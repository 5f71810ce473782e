import type { ArabicTranslation } from '../ArabicTranslation';
import type { status as english } from '../en/status';

export const status: ArabicTranslation<typeof english> = {
  power: { pause: 'إيقاف', resume: 'استئناف' },
};
