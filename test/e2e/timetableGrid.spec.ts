import { expect } from '@playwright/test';

import { test } from '../support/previewTest';

// The viewport fits about six of the scenario's eleven hours.
test.use({ viewport: { width: 375, height: 600 } });

test('a tall grid opens scrolled to the current time', async ({ page, openScenario }) => {
  await openScenario('timetable-weekend-and-evening');
  await page.evaluate(() =>
    window.preview.services.clock.setCurrentTime(new Date('2027-02-03T19:30')),
  );

  await page.getByRole('tab', { name: 'Timetable' }).click();

  await expect(page.getByLabel('New class on Wednesday at 19:00')).toBeInViewport();
});
