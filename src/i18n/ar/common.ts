import type { ArabicTranslation } from '../ArabicTranslation';
import type { common as english } from '../en/common';

export const common: ArabicTranslation<typeof english> = {};
