import type { ArabicTranslation } from '../ArabicTranslation';
import type { notifications as english } from '../en/notifications';

export const notifications: ArabicTranslation<typeof english> = {};
