import type { ArabicTranslation } from '../ArabicTranslation';
import type { access as english } from '../en/access';

export const access: ArabicTranslation<typeof english> = {};
