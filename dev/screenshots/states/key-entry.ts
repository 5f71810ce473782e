import type { ScreenState } from '../ScreenState';

export const keyEntryStates: ScreenState[] = [];
