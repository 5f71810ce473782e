import type { ScreenState } from '../ScreenState';

export const settingsStates: ScreenState[] = [];
