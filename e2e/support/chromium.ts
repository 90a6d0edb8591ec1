import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((dir) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(dir, name)))
  .find(existsSync);

/** Chromium from the CHROMIUM setting, else from PATH, else Playwright's own download. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath,
  args: ['--disable-gpu', '--disable-quic'],
};

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
