import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new Error(`CHROMIUM_PATH=${CHROMIUM_PATH} does not exist.`);
  }
  const executablePath = PATH.split(path.delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)))
    .find(existsSync);
  if (executablePath) return executablePath;
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
}

export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
    ],
  };
}
