import type { ScreenState } from '../ScreenState';

export const captureStates: ScreenState[] = [];
