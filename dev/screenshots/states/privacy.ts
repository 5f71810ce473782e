import type { ScreenState } from '../ScreenState';

export const privacyStates: ScreenState[] = [];
