import type { ArabicTranslation } from '../ArabicTranslation';
import type { speech as english } from '../en/speech';

export const speech: ArabicTranslation<typeof english> = {};
