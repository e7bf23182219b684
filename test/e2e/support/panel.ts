import type { Locator, Page } from '@playwright/test';

/** Expands the preview's panel for the duration of `action`. */
export async function operatePanel(
  page: Page,
  action: (panel: Locator) => Promise<unknown>,
) {
  await page.getByRole('button', { name: 'Preview controls' }).click();
  const panel = page.getByRole('complementary', { name: 'Preview controls' });
  await action(panel);
  await panel.getByRole('button', { name: 'Hide' }).click();
}
