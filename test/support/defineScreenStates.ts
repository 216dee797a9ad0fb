import { test } from './previewTest';
import { findLayoutDifferences } from './yoga/findLayoutDifferences';

const ANIMATION_TIMEOUT_MS = 500;

const PHONE = {
  suffix: '',
  viewport: { width: 390, height: 844 },
  colorSchemes: ['light', 'dark'],
};
const OTHER_DEVICES = [
  { suffix: '-small', viewport: { width: 320, height: 568 } },
  { suffix: '-large-text', viewport: PHONE.viewport, extraScenario: 'large-text' },
  { suffix: '-tablet-portrait', viewport: { width: 820, height: 1180 } },
  { suffix: '-tablet-landscape', viewport: { width: 1180, height: 820 } },
];

function defineCapture(
  screenName,
  state,
  { suffix, viewport, extraScenario, colorSchemes = ['light'] },
) {
  test(`${screenName} ${state.name}${suffix}`, async ({ page, openScenario, sharePageUrl }) => {
    await page.setViewportSize(state.viewport ?? viewport);
    await openScenario([extraScenario, state.scenario].filter(Boolean).join(','));
    await state.prepare?.(page, { sharePageUrl });

    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({
        path: `screenshots/${screenName}/${state.name}${suffix}-${colorScheme}.png`,
      });
    }

    // A screenshot stands for the phone only if the phone's layout engine agrees with the browser.
    const isApp = await page.evaluate(() => 'preview' in window);
    for (const difference of isApp ? await findLayoutDifferences(page) : []) {
      console.warn(`${screenName} ${state.name}${suffix}: ${difference}`);
    }
  });
}

/**
 * Captures each state, `{ name, scenario, prepare?(page), viewport? }`, on a phone in light and
 * dark. The first state is also captured on the other devices, unless it sets its own viewport.
 */
export function defineScreenStates(screenName, states) {
  for (const state of states) defineCapture(screenName, state, PHONE);
  if (states[0].viewport) return;
  for (const device of OTHER_DEVICES) defineCapture(screenName, states[0], device);
}
