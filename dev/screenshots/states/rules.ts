import type { ScreenState } from '../ScreenState';

export const rulesStates: ScreenState[] = [];
