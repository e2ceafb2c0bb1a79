import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/chromium.js';

/** A browser that can reach nothing but this machine. */
export function launchChromium(args = []) {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost', '--no-proxy-server', ...args],
  });
}
