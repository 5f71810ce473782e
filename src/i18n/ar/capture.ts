import type { ArabicTranslation } from '../ArabicTranslation';
import type { capture as english } from '../en/capture';

export const capture: ArabicTranslation<typeof english> = {};
