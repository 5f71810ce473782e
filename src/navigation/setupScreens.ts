import type { ComponentType } from 'react';
import type { RootState } from '../redux/AppStore';
import type { RootStackParamList } from './routes';

export const SETUP_SCREENS: [keyof RootStackParamList, ComponentType][] = [];

/** The stack at launch, bottom first. */
export const selectInitialRouteNames: (state: RootState) => (keyof RootStackParamList)[] = () => [
  'Tabs',
];
