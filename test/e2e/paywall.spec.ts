import { expect } from '@playwright/test';

import { createSettingsSteps } from '../support/createSettingsSteps';
import { pressButton } from '../support/pressButtons';
import { test } from '../support/previewTest';

test('a double tap starts one purchase', async ({ page, openScenario }) => {
  await openScenario('mid-term');
  await createSettingsSteps('Subscription')(page);
  await pressButton(page, 'See plans');

  await page.getByRole('button', { name: /^Get the pass/ }).dblclick();
  await page.getByText('You have Plus').waitFor();

  const purchases = await page.evaluate(() => window.preview.services.purchases.ownedPurchases);
  expect(purchases).toHaveLength(1);
});
