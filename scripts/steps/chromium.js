import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { StepError } from './run.js';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const APPLICATIONS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

export function findChromium({ CHROMIUM, PATH = '' } = process.env) {
  const onPath = COMMANDS.flatMap((command) => PATH.split(delimiter).map((folder) => join(folder, command)));
  const found = (CHROMIUM ? [CHROMIUM] : [...onPath, ...APPLICATIONS]).find(existsSync);
  if (found) return found;
  throw new StepError(
    CHROMIUM
      ? `CHROMIUM is set to ${CHROMIUM}, but there is no such file.`
      : 'The browser tests need Chromium or Chrome. Install it (on Debian: sudo apt-get install chromium fonts-noto-color-emoji), or set CHROMIUM to its path.',
  );
}
