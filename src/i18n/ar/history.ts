import type { ArabicTranslation } from '../ArabicTranslation';
import type { history as english } from '../en/history';

export const history: ArabicTranslation<typeof english> = {};
