import { pressButtons } from './pressButtons';

/** Returns a function that opens Settings on a Playwright `page` and presses each button in turn. */
export function createSettingsSteps(...buttonNames) {
  return async (page) => {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await pressButtons(page, buttonNames);
  };
}
