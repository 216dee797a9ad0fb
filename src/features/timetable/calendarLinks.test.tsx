import { screen, waitFor } from '@testing-library/react-native';

import { scenarios } from '@dev/scenarios/calendarLinks.scenarios';
import { buildSampleFeed } from '@dev/scenarios/sampleLink';
import { findButton, pressAppButtons } from '@test/support/appButtons';
import { renderApp } from '@test/support/renderApp';

// iOS adds a fourth tap, on its Allow Paste prompt.
it('reaches the current week from a copied link in three taps', async () => {
  const { user } = await renderApp({ scenario: scenarios['calendar-link-first-run'] });

  await pressAppButtons(user, 'Paste a link', 'Paste', 'Looks right');

  expect(await findButton(/, Week 4/)).toBeOnTheScreen();
});

it('names the cause of a failed download', async () => {
  const { user } = await renderApp({ scenario: scenarios['calendar-link-sign-in'] });

  await pressAppButtons(user, 'Paste a link', 'Paste');

  expect(await screen.findByText('The link asks for a sign-in')).toBeOnTheScreen();
});

it('cancels a sync that is waiting for its link', async () => {
  const { user } = await renderApp({ scenario: scenarios['calendar-link-slow'] });
  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  await pressAppButtons(user, /^Timetable/, /^Sync now/, 'Cancel');

  expect(await screen.findByText(/^Last checked/)).toBeOnTheScreen();
});

it('replaces a link that has stopped working from This Week', async () => {
  const { user, services } = await renderApp({ scenario: scenarios['calendar-link-expired'] });
  services.clipboard.text = 'https://example.edu/new.ics';
  services.downloads.responses.set(services.clipboard.text, { text: buildSampleFeed() });

  await pressAppButtons(user, 'Replace the link to My Timetable', 'Paste');

  await waitFor(() => expect(screen.queryAllByText('A link has stopped working').length).toBe(0));
});

it.each([
  ['calendar-link-shared', 'Add link'],
  ['calendar-file-shared', 'Import'],
])('offers the new module of %s', async (scenarioName, buttonName) => {
  const { user } = await renderApp({ scenario: scenarios[scenarioName] });

  await pressAppButtons(user, buttonName);

  expect(await screen.findByRole('checkbox', { name: /Ethics/ })).toBeChecked();
});
