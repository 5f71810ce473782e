import type { ArabicTranslation } from '../ArabicTranslation';
import type { home as english } from '../en/home';

export const home: ArabicTranslation<typeof english> = {};
