import type { ScreenState } from '../ScreenState';

export const historyStates: ScreenState[] = [];
