import type { ScreenState } from '../ScreenState';

export const accessStates: ScreenState[] = [];
