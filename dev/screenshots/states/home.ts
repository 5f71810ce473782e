import type { ScreenState } from '../ScreenState';

export const homeStates: ScreenState[] = [];
