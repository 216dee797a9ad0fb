import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { scenarios } from '@dev/scenarios/timetable.scenarios';
import { findButton, pressAppButtons } from '@test/support/appButtons';
import { renderApp } from '@test/support/renderApp';

/** Open the picker, choose the hour, choose the minute, confirm. */
const TIME_PICKER_TAP_COUNT = 4;
const COURSES = ['Biology', 'Calculus', 'Chemistry', 'History', 'Spanish'];
/** Captures "Biology · Monday 09:00 to 09:50" from a block's label. */
const BLOCK_LABEL_PATTERN = /^(\w+ · \w+day [\d:]+ to [\d:]+)/;

function createTapCounter(user) {
  return {
    tapCount: 0,
    async pressControls(role, ...names) {
      for (const name of names) await user.press(await screen.findByRole(role, { name }));
      this.tapCount += names.length;
    },
    async enterText(label, text) {
      fireEvent.changeText(await screen.findByLabelText(label), text);
      this.tapCount += 1;
    },
    async pickTime(label, time) {
      fireEvent(await screen.findByLabelText(label), 'change', new Date(`2027-02-03T${time}`));
      this.tapCount += TIME_PICKER_TAP_COUNT;
    },
  };
}

async function addClass(counter, buttonNames, dayNames, endTime) {
  await counter.pressControls('button', ...buttonNames);
  await counter.pressControls('checkbox', ...dayNames);
  if (endTime) await counter.pickTime('End time', endTime);
  await counter.enterText('Room', 'Hall 1');
  await counter.pressControls('button', /^Add \d+ classes$/);
}

async function renderTimetable() {
  const app = await renderApp({ scenario: scenarios['timetable-by-hand'] });
  await app.user.press(await screen.findByRole('tab', { name: 'Timetable' }));
  return app;
}

it('enters a five-course week in under 60 taps from first launch', async () => {
  const counter = createTapCounter((await renderApp()).user);

  await counter.pressControls('button', 'Set up by hand');
  for (const [index, course] of COURSES.entries())
    await counter.enterText(`Module ${index + 1}`, course);
  await addClass(counter, ['Add a class'], ['Monday', 'Wednesday', 'Friday'], '09:50');
  await counter.pressControls('button', 'Start taking notes');
  await counter.pressControls('tab', 'Timetable');
  for (const [course, slot, otherDays, endTime] of [
    ['Calculus', 'Monday at 11:00', ['Wednesday', 'Friday']],
    ['Chemistry', 'Monday at 13:00', ['Wednesday', 'Friday']],
    ['History', 'Tuesday at 10:00', ['Thursday'], '11:15'],
    ['Spanish', 'Tuesday at 14:00', ['Thursday']],
  ]) {
    await addClass(counter, [`New class on ${slot}`], otherDays, endTime);
    await screen.findAllByLabelText(new RegExp(`^${course} · \\w+day`));
  }

  const blockLabels = screen
    .getAllByLabelText(BLOCK_LABEL_PATTERN)
    .map(({ props }) => BLOCK_LABEL_PATTERN.exec(props.accessibilityLabel)[1]);
  expect(blockLabels).toHaveLength(13);
  expect(blockLabels.slice(-5)).toEqual([
    'History · Thursday 10:00 to 11:15',
    'Spanish · Thursday 14:00 to 15:15',
    'Biology · Friday 09:00 to 09:50',
    'Calculus · Friday 11:00 to 11:50',
    'Chemistry · Friday 13:00 to 13:50',
  ]);
  expect(counter.tapCount).toBe(40);
});

it('shows a moved class at its new time', async () => {
  const { user } = await renderTimetable();
  await pressAppButtons(user, /^Cognition · Thursday/, 'Move or edit', 'Only this class');

  fireEvent(await screen.findByLabelText('Start time'), 'change', new Date(2027, 1, 3, 15));
  await pressAppButtons(user, 'Save');

  expect(await findButton(/Thursday 15:00 to 17:00.*Moved$/)).toBeOnTheScreen();
});

it('starts as a list with a screen reader', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);

  await renderTimetable();

  expect(await findButton('Show as a grid')).toBeOnTheScreen();
});
