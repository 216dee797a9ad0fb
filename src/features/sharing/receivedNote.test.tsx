import { act, screen } from '@testing-library/react-native';

import { createNoteLink } from '@/domain/share-link/noteLink';
import { CURRENT_WEEK_DATE, seedNote, seedTimetable } from '@dev/scenarios/midTerm';
import { buildLinkedNote } from '@test/support/buildLinkedNote';
import { renderApp } from '@test/support/renderApp';

function createLink(markdown, overrides) {
  return createNoteLink(buildLinkedNote(markdown, overrides), 'https://notes.example.com');
}

function launchWithUrl(url) {
  return renderApp({
    scenario: async (context) => {
      await seedTimetable(context);
      await seedNote(context, 'ECON201', CURRENT_WEEK_DATE, 'Mine.');
      context.services.linking.initialUrl = url;
    },
  });
}

it('opens a link that launched the app in the matching week', async () => {
  await launchWithUrl(createLink('Theirs.', { weekStartDate: '2027-01-18' }));

  expect(await screen.findByText('ECON201 · Spring, Week 2')).toBeOnTheScreen();
});

it('opens a link that arrives while the app is running', async () => {
  const { services } = await launchWithUrl(null);

  act(() => services.linking.receiveUrl(createLink('Theirs.')));

  expect(
    await screen.findByRole('button', { name: 'Add to my note', disabled: false }),
  ).toBeOnTheScreen();
});

it('opens a link that arrives through the share sheet', async () => {
  const { services } = await launchWithUrl(null);

  act(() => services.share.receiveShare([{ kind: 'url', url: createLink('Theirs.') }]));

  expect(await screen.findByText('Shared with you')).toBeOnTheScreen();
});

it('adds the note after the recipient’s own text', async () => {
  const { user } = await launchWithUrl(createLink('Theirs.'));

  await user.press(await screen.findByRole('button', { name: 'Add to my note', disabled: false }));

  expect(await screen.findByText('Mine. Theirs.', { includeHiddenElements: true })).toBeTruthy();
});

it('does not offer to add a note twice', async () => {
  await launchWithUrl(createLink('Mine.'));

  expect(await screen.findByRole('button', { name: 'Open my note' })).toBeOnTheScreen();
});

it('lets the recipient replace an unknown module with one of their own', async () => {
  const { user } = await launchWithUrl(createLink('Theirs.', { module: { code: 'BUS240' } }));

  await user.press(await screen.findByRole('button', { name: /You don’t have this module yet/ }));
  await user.press(await screen.findByRole('radio', { name: /Contract Law/ }));
  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(await screen.findByText('LAW204 · Spring, Week 4')).toBeOnTheScreen();
});

it('explains a truncated link', async () => {
  await launchWithUrl(createLink('Theirs.').slice(0, -20));

  expect(await screen.findByText(/The end of this link is missing/)).toBeOnTheScreen();
});
