import type { ScreenState } from '../ScreenState';

export const disclosureStates: ScreenState[] = [];
