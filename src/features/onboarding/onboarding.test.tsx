import { act, fireEvent, screen } from '@testing-library/react-native';

import { scenarios as medicineScenarios } from '@dev/scenarios/medicine.scenarios';
import { scenarios } from '@dev/scenarios/onboarding.scenarios';
import { addSampleCalendars } from '@dev/scenarios/sampleTimetable';
import { pressAppButtons } from '@test/support/appButtons';
import { buildIcsEvent, buildIcsText } from '@test/support/buildIcsText';
import { renderApp } from '@test/support/renderApp';

async function renderReview(scenario = addSampleCalendars) {
  const { user } = await renderApp({ scenario });
  await pressAppButtons(user, 'Connect my timetable', 'Continue');
  await screen.findByText('Does this look right?');
  return user;
}

describe('the review screen', () => {
  it('omits an unchecked module', async () => {
    const user = await renderReview();

    await user.press(screen.getByRole('checkbox', { name: 'Cognition' }));
    await pressAppButtons(user, 'Looks right');

    await screen.findByRole('button', { name: /^Statistics note/ });
    expect(screen.queryByText('Cognition')).toBeNull();
  });

  it('lists many one-off events on request', async () => {
    const user = await renderReview(medicineScenarios['medicine-first-run']);

    await pressAppButtons(user, 'Show other events, 7');

    expect(screen.getByRole('checkbox', { name: 'Winter ball' })).not.toBeChecked();
  });

  it('applies the week labels of a chosen university', async () => {
    const user = await renderReview();

    await pressAppButtons(user, /^Change university/);
    fireEvent.changeText(await screen.findByLabelText('Search universities'), 'oxford');
    await user.press(await screen.findByRole('radio', { name: /^University of Oxford/ }));

    expect(await screen.findByRole('button', { name: 'This week is, 3rd week' })).toBeOnTheScreen();
  });

  it('numbers a mid-term feed from the student’s answer', async () => {
    const user = await renderReview(scenarios['onboarding-mid-term-feed']);

    await pressAppButtons(user, 'Set week', /^Increase/, /^Increase/, 'Save', 'Looks right');

    expect(await screen.findByRole('button', { name: /^Spring, Week 3/ })).toBeOnTheScreen();
  });
});

describe('set-up without calendar access', () => {
  it('lists the calendars when the student returns with access', async () => {
    const { services, user } = await renderApp({ scenario: scenarios['onboarding-denied'] });
    await pressAppButtons(user, 'Connect my timetable', 'Allow access');

    services.calendar.permissionStatus = 'granted';
    await act(async () => {
      services.appLifecycle.setState('background');
      services.appLifecycle.setState('foreground');
    });

    expect(await screen.findByRole('checkbox', { name: /^UCL Timetable/ })).toBeChecked();
  });

  it('creates the modules of an .ics file', async () => {
    const { services, user } = await renderApp({ scenario: scenarios['onboarding-denied'] });
    const event = buildIcsEvent(
      'SUMMARY:MATH101 Algebra Lecture',
      'DTSTART:20270111T100000',
      'DTEND:20270111T110000',
      'RRULE:FREQ=WEEKLY;COUNT=10',
    );
    services.filePicker.queueFile({ fileName: 'timetable.ics', content: buildIcsText(event) });

    await pressAppButtons(user, 'Connect my timetable', 'Import an .ics file', 'Looks right');

    expect(await screen.findByRole('button', { name: /^Algebra note/ })).toBeOnTheScreen();
  });

  it('numbers the weeks from a manually entered start date', async () => {
    const { user } = await renderApp();
    await pressAppButtons(user, 'Set up by hand');

    fireEvent.changeText(await screen.findByLabelText('Module 1'), 'Algebra');
    fireEvent(screen.getByLabelText('Starts'), 'change', new Date(2027, 0, 27));
    await pressAppButtons(user, 'Start taking notes');

    expect(await screen.findByRole('button', { name: /^Semester 2, Week 2/ })).toBeOnTheScreen();
  });

  it('requires a module', async () => {
    const { user } = await renderApp();

    await pressAppButtons(user, 'Set up by hand', 'Start taking notes');

    expect(await screen.findByRole('alert')).toHaveTextContent('Add at least one module.');
  });
});
