import { act, fireEvent, screen } from '@testing-library/react-native';

import { setModuleTermIds } from '@/database/moduleTerms';
import { findNoteKey, seedTimetable } from '@dev/scenarios/midTerm';
import { buildTimetableEvents } from '@dev/scenarios/sampleTimetable';
import { scenarios } from '@dev/scenarios/timetableSettings.scenarios';
import { pressAppButtons } from '@test/support/appButtons';
import { renderApp } from '@test/support/renderApp';

async function renderSettings(rowName, scenario = seedTimetable) {
  const app = await renderApp({ scenario });
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressAppButtons(app.user, rowName);
  return app;
}

describe('the Timetable settings', () => {
  it('add a module that the launch sync found', async () => {
    const { user } = await renderSettings(/^Timetable/, scenarios['sync-changes']);

    await pressAppButtons(user, /^Changes to review, \d/, /^Apply/);
    await screen.findByText('Timetable updated');
    await pressAppButtons(user, 'Back', /^Modules and terms/);

    expect(await screen.findByRole('button', { name: 'Ethics, PHIL220' })).toBeOnTheScreen();
  });

  it('say when the timetable was last checked', async () => {
    const { services, user } = await renderSettings(/^Timetable/);
    await act(async () => services.clock.setCurrentTime(new Date(2027, 1, 3, 11, 5)));

    await pressAppButtons(user, /^Sync now/);

    expect(await screen.findByText('Last checked: Today, 11:05')).toBeOnTheScreen();
  });

  it('report access that was revoked in the background', async () => {
    const { services } = await renderSettings(/^Timetable/);

    await act(async () => {
      services.appLifecycle.setState('background');
      services.calendar.permissionStatus = 'denied';
      services.appLifecycle.setState('foreground');
    });

    expect(await screen.findByText('Calendar access is off')).toBeOnTheScreen();
  });

  it('offer the modules of a newly connected calendar', async () => {
    const { services, user } = await renderSettings(/^Timetable/);
    const events = buildTimetableEvents([['SPAN101 Spanish Seminar', 3, 16, 'Room 9']]);
    services.calendar.setCalendar({ id: 'languages', title: 'Languages' }, events);

    await pressAppButtons(user, 'Change calendars');
    await user.press(await screen.findByRole('checkbox', { name: /^Languages/ }));
    await pressAppButtons(user, 'Save', /^Changes to review, \d/);

    expect(await screen.findByRole('checkbox', { name: 'Spanish' })).toBeChecked();
  });
});

describe('Modules and terms', () => {
  it('moves a module up past one that is listed under another term', async () => {
    const { user } = await renderSettings(/^Modules and terms/, async (context) => {
      await seedTimetable(context);
      const { moduleId } = await findNoteKey(context, 'STAT210');
      await setModuleTermIds(context.database, moduleId, []);
    });

    await pressAppButtons(user, 'Reorder', 'Move Contract Law up');

    expect(
      await screen.findByRole('button', { name: 'Move Contract Law up', disabled: true }),
    ).toBeOnTheScreen();
  });

  it('keeps the typed name when a save fails', async () => {
    const { services, user } = await renderSettings(/^Modules and terms/);
    await pressAppButtons(user, 'Add module');
    fireEvent.changeText(await screen.findByLabelText('Module name'), 'Spanish');
    services.sqlDriver.failures.inject('write');

    await pressAppButtons(user, 'Save');

    await screen.findByText(/^That didn’t work/);
    expect(screen.getByLabelText('Module name')).toHaveDisplayValue('Spanish');
  });

  it('merges a module after confirmation', async () => {
    const { user } = await renderSettings(/^Modules and terms/);
    await pressAppButtons(user, /^Statistics/, 'Merge into another module');

    await user.press(await screen.findByRole('radio', { name: /^Microeconomics/ }));
    await pressAppButtons(user, 'Merge');

    await screen.findByText('Modules merged');
    expect(screen.queryByText('Statistics')).toBeNull();
  });

  it('shows the target after a merge from a module’s own screen', async () => {
    const { user } = await renderApp({ scenario: seedTimetable });
    await pressAppButtons(
      user,
      'All weeks of Statistics',
      'Edit module',
      'Merge into another module',
    );

    await user.press(await screen.findByRole('radio', { name: /^Microeconomics/ }));
    await pressAppButtons(user, 'Merge');

    expect(await screen.findByRole('heading', { name: 'Microeconomics' })).toBeOnTheScreen();
  });

  it('adds the system’s next term without typing', async () => {
    const { user } = await renderSettings(/^Modules and terms/);

    await pressAppButtons(user, 'Add term', 'Save');

    expect(await screen.findByRole('button', { name: /^Summer, 26 Apr/ })).toBeOnTheScreen();
  });
});
