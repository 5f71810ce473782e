import type { ArabicTranslation } from '../ArabicTranslation';
import type { rules as english } from '../en/rules';

export const rules: ArabicTranslation<typeof english> = {};
