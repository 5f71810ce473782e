import type { ComponentType } from 'react';
import { AccessScreen } from '../screens/access/AccessScreen';
import { KeyEntryScreen } from '../screens/keyEntry/KeyEntryScreen';
import { TrialScreen } from '../screens/trial/TrialScreen';
import type { RootStackParamList } from './routes';

export const ACCESS_SCREENS: [keyof RootStackParamList, ComponentType][] = [
  ['Access', AccessScreen],
  ['Trial', TrialScreen],
  ['KeyEntry', KeyEntryScreen],
];
