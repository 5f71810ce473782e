import type { ArabicTranslation } from '../ArabicTranslation';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: ArabicTranslation<typeof english> = {};
