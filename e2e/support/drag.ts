import type { Page } from '@playwright/test';

/** Presses the button with this name and moves it by `distanceY`. `page.mouse.up` drops it. */
export async function startDrag(page: Page, name: string, distanceY: number) {
  const handle = page.getByRole('button', { name, exact: true });
  await handle.hover();
  const box = await handle.boundingBox();
  if (box === null) throw new Error(`Button "${name}" has no bounding box`);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2 + distanceY, { steps: 20 });
}
