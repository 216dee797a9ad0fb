import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { addCalendarDays } from '@/domain/calendar/calendarDate';
import { saveExam } from '@/use-cases/exams/saveExam';
import { reviewQueueQuery } from '@/use-cases/flashcards/loadReviewQueue';
import { seedFlashcards } from '@dev/scenarios/flashcards.scenarios';
import { findNoteKey, seedNote, seedTimetable } from '@dev/scenarios/midTerm';

import { findButton, pressAppButtons } from '../support/appButtons';
import { buildClozeMarkdown } from '../support/flashcardFixtures';
import { renderApp } from '../support/renderApp';

async function openExamsTab(options) {
  const { user } = await renderApp(options);
  await user.press(await screen.findByRole('tab', { name: 'Exams' }));
  return user;
}

function waitForAnnouncement(message) {
  return waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(message),
  );
}

async function startReview() {
  const user = await openExamsTab({
    scenario: async (context) => {
      await seedTimetable(context);
      await seedNote(
        context,
        'LAW204',
        '2027-02-01',
        'An offer needs ==acceptance==\n\nCarlill :: 1893',
      );
    },
  });
  await pressAppButtons(user, 'Review 2 cards');
  return user;
}

it('starts reviewing ten weeks of highlights in one tap', async () => {
  const user = await openExamsTab({
    now: new Date(2027, 2, 17, 10),
    scenario: async (context) => {
      await seedTimetable(context);
      for (let weekIndex = 0; weekIndex < 10; weekIndex += 1) {
        await seedNote(
          context,
          'LAW204',
          addCalendarDays('2027-01-11', 7 * weekIndex),
          buildClozeMarkdown(3),
        );
      }
    },
  });

  await pressAppButtons(user, 'Review 20 cards');

  await waitForAnnouncement('Question: Fact 0 is blank.');
});

it('completes a review through announcements and labelled buttons', async () => {
  const user = await startReview();

  for (const [announcement, buttonName] of [
    ['Question: An offer needs blank', 'Show answer'],
    ['Answer: acceptance', 'Again, ask in 10 min'],
    ['Question: Carlill', 'Show answer'],
    ['Answer: 1893', 'Easy, ask in 8 days'],
    ['Question: An offer needs blank', 'Show answer'],
    ['Answer: acceptance', 'Good, ask in 1 day'],
  ]) {
    await waitForAnnouncement(announcement);
    await pressAppButtons(user, buttonName);
  }

  await waitForAnnouncement('That’s all for today');
});

it('asks the first flashcard without rebuilding the queue', async () => {
  const user = await openExamsTab({ scenario: seedFlashcards });
  await findButton('Review 11 cards');
  const readQueue = jest.spyOn(reviewQueueQuery, 'read').mockClear();

  await pressAppButtons(user, 'Review 11 cards');

  await findButton('Show answer');
  expect(readQueue).not.toHaveBeenCalled();
});

it('asks the next flashcard without rebuilding the queue', async () => {
  const user = await startReview();
  const readQueue = jest.spyOn(reviewQueueQuery, 'read').mockClear();

  await pressAppButtons(user, 'Show answer', /^Good/);

  await waitForAnnouncement('Question: Carlill');
  expect(readQueue).not.toHaveBeenCalled();
});

it('updates the count on the Exams tab when a review is closed', async () => {
  const user = await startReview();

  await pressAppButtons(user, 'Show answer', /^Good/, 'Close review');

  expect(await findButton('Review 1 card')).toBeOnTheScreen();
});

it('returns to the usual daily count once the exam is over', async () => {
  const { services, user } = await renderApp({
    now: new Date(2027, 1, 3, 8),
    scenario: async (context) => {
      await seedTimetable(context);
      await seedNote(context, 'LAW204', '2027-02-01', buildClozeMarkdown(30));
      const { moduleId } = await findNoteKey(context, 'LAW204');
      const startsAt = new Date(2027, 1, 3, 9);
      await saveExam(context, { moduleId, startsAt, isAllDay: false, format: 'essay' }, 'exam');
    },
  });
  await user.press(await screen.findByRole('tab', { name: 'Exams' }));
  await findButton('Review 30 cards');

  await act(async () => services.clock.setCurrentTime(new Date(2027, 1, 3, 15)));

  expect(await findButton('Review 20 cards')).toBeOnTheScreen();
});

it('asks a flashcard again after its answer is undone', async () => {
  const user = await startReview();
  await pressAppButtons(user, 'Show answer', /^Good/);
  await waitForAnnouncement('Question: Carlill');

  await pressAppButtons(user, 'Review options', 'Undo last answer');

  await waitForAnnouncement('Question: An offer needs blank');
});

it('removes the line from This Week when it is switched off', async () => {
  const lineName = /^Review \d+ cards ·/;
  const { user } = await renderApp({ scenario: seedFlashcards });
  await findButton(lineName);
  await user.press(screen.getByRole('tab', { name: 'Exams' }));
  await pressAppButtons(user, /^Today’s cards/);

  await user.press(await screen.findByRole('switch', { name: 'Show due cards on This Week' }));
  await pressAppButtons(user, 'Back');
  await user.press(await screen.findByRole('tab', { name: 'This Week' }));

  await waitFor(() => expect(screen.queryByRole('button', { name: lineName })).toBeNull());
});
