import { screen } from '@testing-library/react-native';

import { listModules } from '@/database/modules';
import { listTerms } from '@/database/terms';
import { CURRENT_WEEK_DATE, seedNote, seedTimetable } from '@dev/scenarios/midTerm';

import { pressAppButtons } from '../support/appButtons';
import { openTestContext } from '../support/createTestContext';
import { renderApp } from '../support/renderApp';
import { buildWeeklyEvents, TIMETABLE_CALENDAR } from '../support/timetableFixtures';

function renderFreshInstall(year) {
  const events = buildWeeklyEvents('ABC101 Lecture', `${year}-09-23T10:00`, 11);
  return renderApp({
    now: new Date(year, 8, 20),
    scenario: ({ services }) => services.calendar.setCalendar(TIMETABLE_CALENDAR, events),
  });
}

describe('acceptance check 1: set-up from a subscribed calendar', () => {
  it('creates ABC101 in a term that starts on 23 September, in three taps', async () => {
    const { services, user } = await renderFreshInstall(2024);

    await pressAppButtons(user, 'Connect my timetable', 'Continue', 'Looks right');

    await screen.findByRole('button', { name: /^ABC101 note/ });
    const { database } = await openTestContext(services);
    expect(await listModules(database)).toMatchObject([{ code: 'ABC101' }]);
    expect(await listTerms(database)).toMatchObject([{ startDate: '2024-09-23' }]);
  });

  it('shows the first class beside the term’s Monday in another year', async () => {
    const { user } = await renderFreshInstall(2025);

    await pressAppButtons(user, 'Connect my timetable', 'Continue');

    expect(
      await screen.findByText(/^22 Sept? – 5 Dec\sFirst class Tue,? 23 Sep/),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 6: undoing a module’s deletion', () => {
  it('restores the module with its note', async () => {
    const { user } = await renderApp({
      async scenario(context) {
        await seedTimetable(context);
        await seedNote(context, 'LAW204', CURRENT_WEEK_DATE, 'Offer and acceptance');
      },
    });
    await user.press(screen.getByRole('tab', { name: 'Settings' }));
    await pressAppButtons(user, /^Modules and terms/, 'Contract Law, LAW204', 'Delete module');
    await screen.findByText('Contract Law deleted');
    expect(screen.queryByText('Contract Law')).toBeNull();

    await pressAppButtons(user, 'Undo', 'Back');

    await user.press(await screen.findByRole('tab', { name: 'This Week' }));
    expect(await screen.findByText('Offer and acceptance')).toBeOnTheScreen();
  });
});
