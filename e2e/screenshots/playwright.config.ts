import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';
import type { ScreenshotOptions } from './fixtures';

const MAIN_SCREENS = /@main/;

// Every scenario runs in both themes. Those tagged @main also run small and with large text.
export default defineConfig<ScreenshotOptions>(baseConfig, {
  testDir: __dirname,
  testMatch: '*.screens.ts',
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'light', use: { colorScheme: 'light' } },
    {
      name: 'small',
      grep: MAIN_SCREENS,
      use: {
        colorScheme: 'dark',
        viewport: { width: 320, height: 568 },
        safeAreaInsets: { top: 20, bottom: 0 },
      },
    },
    { name: 'large-text', grep: MAIN_SCREENS, use: { colorScheme: 'light', fontScale: 2 } },
  ],
});
