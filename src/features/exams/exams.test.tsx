import { fireEvent, screen } from '@testing-library/react-native';

import {
  seedExamCalendar,
  seedMovedExam,
  seedOffers,
  seedPossibleReplacement,
  seedRevision,
} from '@dev/scenarios/exams.scenarios';
import { seedMidTerm, seedTimetable } from '@dev/scenarios/midTerm';
import { findButton, pressAppButtons } from '@test/support/appButtons';
import { renderApp } from '@test/support/renderApp';

async function renderExams(scenario) {
  const { user } = await renderApp({ scenario });
  await user.press(screen.getByRole('tab', { name: 'Exams' }));
  return user;
}

describe('exams', () => {
  it('adds an exam', async () => {
    const user = await renderExams(seedTimetable);
    await pressAppButtons(user, 'New exam', 'Module, Choose');
    await user.press(await screen.findByRole('radio', { name: /^Contract Law/ }));
    fireEvent(await screen.findByLabelText('Date'), 'change', new Date(2027, 1, 10));
    fireEvent.changeText(screen.getByLabelText('Location (optional)'), ' Gym ');

    await pressAppButtons(user, 'Add exam');

    expect(await findButton('Contract Law exam, 7 days, Wed 10 Feb, 09:30, Gym')).toBeOnTheScreen();
  });

  it('removes the time of an exam', async () => {
    const user = await renderExams(seedMidTerm);
    await pressAppButtons(user, /^Statistics exam/, 'Edit exam');

    await user.press(await screen.findByRole('switch', { name: 'At a set time' }));
    await pressAppButtons(user, 'Save');

    expect(await screen.findByText('Mon 15 Feb · Sports Hall')).toBeOnTheScreen();
  });

  it('requires a module', async () => {
    const user = await renderExams(seedTimetable);

    await pressAppButtons(user, 'New exam', 'Add exam');

    expect(await screen.findByText('Choose this exam’s module.')).toBeOnTheScreen();
  });

  it('restores a deleted exam on Undo', async () => {
    const user = await renderExams(seedMidTerm);
    await pressAppButtons(user, /^Statistics exam/, 'Delete exam');
    await screen.findByText('Next in 104 days');

    await pressAppButtons(user, 'Undo');

    expect(await screen.findByText('Next in 12 days')).toBeOnTheScreen();
  });

  it('imports an exam into the module that the student assigns', async () => {
    const user = await renderExams(seedExamCalendar);
    await pressAppButtons(user, 'Import exam timetable', /^UCL Exams/, /: New module$/);
    await user.press(await screen.findByRole('radio', { name: /^Cognition/ }));

    await pressAppButtons(user, 'Import 4 exams');

    expect(
      await findButton('Cognition: Oral, 118 days, Tue 1 Jun, 11:00, Room 12'),
    ).toBeOnTheScreen();
  });

  it('moves an exam that the student says is replaced', async () => {
    const user = await renderExams(seedPossibleReplacement);
    await pressAppButtons(user, 'Import exam timetable', /^UCL Exams/);
    await screen.findByText('Does this replace Statistics exam on 15 Feb?');

    await user.press(screen.getByRole('radio', { name: 'Yes, move it' }));
    await pressAppButtons(user, 'Import 4 exams');

    expect(await screen.findByText('Next in 13 days')).toBeOnTheScreen();
  });

  it('adds an exam that the teaching timetable offers', async () => {
    const user = await renderExams(seedOffers);

    await pressAppButtons(user, 'Review and add', 'Import 1 exam and 1 deadline');

    expect(await findButton(/^Microeconomics: Midterm, 26 days/)).toBeOnTheScreen();
  });

  it('says on This Week that an exam has moved', async () => {
    await renderApp({ scenario: seedMovedExam });

    expect(await screen.findByText('Statistics exam has moved')).toBeOnTheScreen();
  });

  it('links to the exams from a vacation week', async () => {
    const { user } = await renderApp({ scenario: seedMidTerm, now: new Date(2026, 11, 30) });

    await pressAppButtons(user, 'See all exams');

    expect(await screen.findByText('Next in 47 days')).toBeOnTheScreen();
  });
});

describe('revision planner', () => {
  it('opens the paywall without Plus', async () => {
    const user = await renderExams(seedMidTerm);

    await pressAppButtons(user, 'See what to revise next, with Plus');

    expect(await findButton('Restore purchase')).toBeOnTheScreen();
  });

  it('goes on to the next topic after a rating', async () => {
    const user = await renderExams(seedRevision);
    await screen.findByText('Week 2: Sampling distributions');

    await pressAppButtons(user, 'Start revising', 'Finish as Solid');

    expect(await screen.findByRole('heading', { name: 'Estimators' })).toBeOnTheScreen();
  });

  it('limits the topics to the weeks that the student picks', async () => {
    const user = await renderExams(seedRevision);

    await pressAppButtons(user, /^Statistics exam/, /^What this exam covers/, /^First week/);
    await user.press(await screen.findByRole('radio', { name: /^Week 4/ }));
    await pressAppButtons(user, 'Save');

    expect(await screen.findByText('0 of 2 topics')).toBeOnTheScreen();
  });
});
