import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import playwrightConfig from '../e2e/playwright.config';

const OUTPUT_DIRECTORY = 'assets/icons';
const SOURCE_DIRECTORY = 'assets/icons/source';
const IMAGE_SIZE_PX = 1024;
/** Launchers show the central 72 dp of a 108 dp layer and never clip its central 66 dp. */
const ADAPTIVE_SCALE = 60 / 108;

interface IconImage {
  name: string;
  colorScheme: 'light' | 'dark';
  /** The SVG sources from back to front, each with its share of the image's width. */
  scaleBySource: Record<string, number>;
}

const IMAGES: IconImage[] = [
  { name: 'icon', colorScheme: 'dark', scaleBySource: { background: 1, mark: 0.82 } },
  { name: 'adaptive-background', colorScheme: 'dark', scaleBySource: { background: 1 } },
  { name: 'adaptive-foreground', colorScheme: 'dark', scaleBySource: { mark: ADAPTIVE_SCALE } },
  {
    name: 'adaptive-monochrome',
    colorScheme: 'dark',
    scaleBySource: { monochrome: ADAPTIVE_SCALE },
  },
  { name: 'splash-light', colorScheme: 'light', scaleBySource: { mark: 1 } },
  { name: 'splash-dark', colorScheme: 'dark', scaleBySource: { mark: 1 } },
];

function createLayerHtml([source, scale]: [string, number]): string {
  const svg = readFileSync(`${SOURCE_DIRECTORY}/${source}.svg`, 'utf8');
  return `<div style="position: fixed; inset: 0; scale: ${scale}">${svg}</div>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const { name, colorScheme, scaleBySource } of IMAGES) {
    await page.emulateMedia({ colorScheme });
    await page.setContent(Object.entries(scaleBySource).map(createLayerHtml).join(''));
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
