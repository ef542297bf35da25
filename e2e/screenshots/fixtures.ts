import path from 'node:path';

import { test as base } from '../support/fixtures';
import { waitForTransitions } from '../support/waitForTransitions';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

export interface ScreenshotOptions {
  safeAreaInsets: { top: number; bottom: number };
  fontScale: number;
}

interface Fixtures {
  /** Writes screenshots/<project>/<name>.png once transitions have ended. */
  saveScreenshot: (name: string) => Promise<void>;
}

export const test = base.extend<ScreenshotOptions & Fixtures>({
  // A Tuesday evening, when one profile is past its bedtime.
  gatewayTime: '2027-01-12T20:12:00+01:00',
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],
  fontScale: [1, { option: true }],

  saveScreenshot: async ({ app, page, safeAreaInsets, fontScale }, provide, { project }) => {
    app.settings.fontScale = fontScale;
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await provide(async (name) => {
      await waitForTransitions(page);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
    });
  },
});
