import {existsSync} from 'node:fs';
import path from 'node:path';
import type {BrowserContextOptions, LaunchOptions} from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name)),
    ).find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--disable-sync'],
  };
}

export const TABLET_CONTEXT_OPTIONS = {
  viewport: {width: 1366, height: 1024},
  hasTouch: true,
} satisfies BrowserContextOptions;
