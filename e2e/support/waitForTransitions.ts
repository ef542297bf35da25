import type { Page } from '@playwright/test';

/** More frames than the longest transition takes at 60 Hz. */
const TRANSITION_FRAME_COUNT = 24;

export async function waitForTransitions(page: Page) {
  await page.evaluate(async (frameCount) => {
    for (let frame = 0; frame < frameCount; frame += 1) await new Promise(requestAnimationFrame);
  }, TRANSITION_FRAME_COUNT);
}
