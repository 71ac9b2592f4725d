import { chromium, type Browser } from 'playwright-core';
import { findProgram } from './prerequisites';

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ??
      findProgram('chromium', 'Install Chromium or set CHROMIUM_PATH.'),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
}
