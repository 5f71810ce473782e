import type { ArabicTranslation } from '../ArabicTranslation';
import type { settings as english } from '../en/settings';

export const settings: ArabicTranslation<typeof english> = {};
