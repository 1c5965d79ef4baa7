import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { INDIA_ZONE } from '@domain/core/time';

import { requireChromium } from '../../../dev/scripts/prerequisites';

export const smallPhone = {
  viewport: { width: 360, height: 640 },
  hasTouch: true,
  locale: 'en-IN',
  timezoneId: INDIA_ZONE,
} satisfies BrowserContextOptions;

const disabledFeatures = [
  // Each new window would load two pages for an address bar that nobody sees.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This flag replaces Playwright's own, which turns these off.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const launchOptions = (): LaunchOptions => ({
  executablePath: requireChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    `--disable-features=${disabledFeatures.join()}`,
    // Nothing beyond loopback can be reached, by the app or by Chromium itself.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ],
});
