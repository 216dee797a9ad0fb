import { act, screen } from '@testing-library/react-native';

import { updateModule } from '@/database/modules';
import { findNoteKey, seedMidTerm, seedNote, seedTimetable } from '@dev/scenarios/midTerm';
import { scenarios } from '@dev/scenarios/thisWeek.scenarios';
import { findButton } from '@test/support/appButtons';
import { renderApp } from '@test/support/renderApp';

describe('acceptance check 2: opening the app on Wednesday of Week 4', () => {
  it('shows Week 4', async () => {
    await renderApp({ scenario: seedTimetable });

    expect(await screen.findByText('Week 4')).toBeOnTheScreen();
  });

  it('shows one card per module', async () => {
    await renderApp({ scenario: seedTimetable });

    const codes = await screen.findAllByText(/^[A-Z]+\d+$/);

    expect(codes.map(({ props }) => props.children)).toEqual([
      'ECON201',
      'STAT210',
      'LAW204',
      'PSY230',
    ]);
  });
});

describe('This Week', () => {
  it('moves to the next week at midnight on Sunday', async () => {
    const { services } = await renderApp({
      scenario: seedTimetable,
      now: new Date(2027, 1, 7, 23, 59),
    });

    await act(async () => services.clock.advanceTime(60_000));

    expect(await screen.findByText('Week 5')).toBeOnTheScreen();
  });

  it('returns to the current week with Today', async () => {
    const { user } = await renderApp({ scenario: seedTimetable });
    await user.press(await findButton('Previous week'));

    await user.press(await findButton('Today'));

    expect(await screen.findByText('Week 4')).toBeOnTheScreen();
  });

  it('shows the notes of the week selected in the picker', async () => {
    const { user } = await renderApp({ scenario: seedMidTerm });

    await user.press(await findButton(/Go to week/));
    await user.press(await screen.findByRole('radio', { name: /^Week 3 / }));

    expect(await screen.findByText(/The area under demand/)).toBeOnTheScreen();
  });

  it('shows the class in progress with its room', async () => {
    await renderApp({ scenario: seedTimetable });

    expect(
      await findButton('Now · until 11:00 · Microeconomics · Lecture · Main Hall 2'),
    ).toBeOnTheScreen();
  });

  it('shows the class count on the card of a module without a code', async () => {
    await renderApp({
      scenario: async (context) => {
        await seedTimetable(context);
        const { moduleId } = await findNoteKey(context, 'ECON201');
        await updateModule(context.database, moduleId, { code: null });
      },
    });

    expect(await findButton(/^Microeconomics note/)).toHaveTextContent(/^3 classes/);
  });

  it('lists a note written in a vacation', async () => {
    await renderApp({
      now: new Date(2026, 11, 30),
      scenario: async (context) => {
        await seedTimetable(context);
        await seedNote(context, 'LAW204', '2026-12-30', 'Holiday reading');
      },
    });

    expect(await screen.findByText('Holiday reading')).toBeOnTheScreen();
  });

  it.each([
    ['week-reading', 'No teaching this week'],
    ['week-before-first-term', 'Teaching starts in 13 days'],
    ['week-after-last-term', 'Add the next term'],
    ['week-calendar-revoked', 'Calendar access is off'],
  ])('in scenario %s shows %j', async (scenarioName, expectedText) => {
    await renderApp({ scenario: scenarios[scenarioName] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('screens opened from This Week', () => {
  it('marks both overlapping classes in the timetable', async () => {
    const { user } = await renderApp({ scenario: scenarios['timetable-overlapping'] });

    await user.press(await screen.findByRole('tab', { name: 'Timetable' }));
    await user.press(await findButton('Show as a list'));

    expect(await screen.findAllByText('Clash')).toHaveLength(2);
  });

  it('opens the timetable at the week that was shown', async () => {
    const { user } = await renderApp({ scenario: scenarios['week-no-notes'] });
    await user.press(await findButton('Previous week'));
    await findButton(/^Spring, Week 3/);

    await user.press(await findButton('Timetable, 9 classes'));

    expect(await screen.findByText('Spring · Week 3')).toBeOnTheScreen();
  });

  it('lists a module’s notes in week order', async () => {
    const { user } = await renderApp({ scenario: seedMidTerm });

    await user.press(await findButton('All weeks of Contract Law'));
    await findButton('Export module');

    expect(screen.getAllByText(/^Week \d$/).map(({ props }) => props.children)).toEqual([
      'Week 1',
      'Week 2',
      'Week 4',
    ]);
  });

  it('shows only the weeks of a module until another feature is used', async () => {
    const { user } = await renderApp({ scenario: seedTimetable });

    await user.press(await findButton('All weeks of Contract Law'));
    await findButton('Edit module');

    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
      'Contract Law',
      'Spring',
    ]);
  });

  it('finds a to-do by its title', async () => {
    const { user } = await renderApp({ scenario: seedMidTerm });
    await user.press(await findButton('Search'));

    await user.paste(await screen.findByLabelText('Search notes and to-dos'), 'problem set');

    expect(await screen.findByRole('checkbox', { name: /Problem set 3/ })).toBeOnTheScreen();
  });

  it('searches for a suggested spelling', async () => {
    const { user } = await renderApp({ scenario: seedMidTerm });
    await user.press(await findButton('Search'));
    await user.paste(await screen.findByLabelText('Search notes and to-dos'), 'regresion');

    await user.press(await findButton('regression'));

    expect(await findButton(/^Statistics · Autumn, Week 7/)).toBeOnTheScreen();
  });
});
