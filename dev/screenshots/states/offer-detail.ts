import type { ScreenState } from '../ScreenState';

export const offerDetailStates: ScreenState[] = [];
