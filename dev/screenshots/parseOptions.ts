import { parseArgs } from 'node:util';
import type { ViewportSize } from '@playwright/test';
import type { Language } from '../../src/domain/settings/Settings';
import { filterByName } from './filterByName';

export const USAGE = `Usage: npm run screenshots -- [filter...] [--variant NAME]... [--small]

  filter      A screen (home), a state (home-paused), or one file (home.png). Default: all
  --variant   en-light, en-dark, ar-light or ar-dark, or half of a name (ar, dark). Default: all
  --small     Uses a 320 × 640 window, and writes to build/screenshots-small`;

export interface Variant {
  name: string;
  language: Language;
  colorScheme: 'light' | 'dark';
}

export interface Options {
  isHelpRequested: boolean;
  stateFilters: string[];
  variants: Variant[];
  viewport: ViewportSize;
  outputDirectory: string;
}

const VARIANTS: Variant[] = [
  { name: 'en-light', language: 'en', colorScheme: 'light' },
  { name: 'en-dark', language: 'en', colorScheme: 'dark' },
  { name: 'ar-light', language: 'ar', colorScheme: 'light' },
  { name: 'ar-dark', language: 'ar', colorScheme: 'dark' },
];

export function parseOptions(args: string[]): Options {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      variant: { type: 'string', multiple: true, default: [] },
      small: { type: 'boolean', default: false },
      help: { type: 'boolean', default: false },
    },
  });
  return {
    isHelpRequested: values.help,
    stateFilters: positionals,
    variants: filterByName(VARIANTS, values.variant, variant => [
      variant.name,
      variant.language,
      variant.colorScheme,
    ]),
    viewport: values.small ? { width: 320, height: 640 } : { width: 390, height: 844 },
    outputDirectory: values.small ? 'build/screenshots-small' : 'build/screenshots',
  };
}
