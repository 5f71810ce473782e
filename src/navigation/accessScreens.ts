import type { ComponentType } from 'react';
import type { RootStackParamList } from './routes';

export const ACCESS_SCREENS: [keyof RootStackParamList, ComponentType][] = [];
