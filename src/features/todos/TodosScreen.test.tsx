import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { activateDoubleTapGuard } from '@/ui/GuardedTouchable';
import { seedTimetable } from '@dev/scenarios/midTerm';
import { scenarios, seedTodoList } from '@dev/scenarios/todos.scenarios';
import { findButton } from '@test/support/appButtons';
import { renderApp } from '@test/support/renderApp';

async function renderTodos(scenario = seedTodoList) {
  const { services, user } = await renderApp({ scenario });
  await user.press(screen.getByRole('tab', { name: 'To-dos' }));
  return { services, user, pressButton: async (name) => user.press(await findButton(name)) };
}

async function enterName(text) {
  fireEvent.changeText(await screen.findByLabelText('To-do name'), text);
}

afterEach(() => act(() => activateDoubleTapGuard(0)));

describe('TodosScreen', () => {
  it('adds the to-do that quick add understood', async () => {
    const { pressButton } = await renderTodos(seedTimetable);
    await pressButton('New to-do');
    await enterName('essay law204 26 feb noon');
    await findButton('Due, Fri 26 Feb, 12:00');

    await pressButton('Add to-do');

    expect(await findButton('Essay, Contract Law · Assignment, 26 Feb')).toBeOnTheScreen();
  });

  it('adds a term of weekly work with one entry', async () => {
    const { pressButton } = await renderTodos(seedTimetable);
    await pressButton('New to-do');
    await enterName('problem set every friday 11:59pm');
    await findButton('Due, Fri 5 Feb, 23:59');

    await pressButton('Add to-do');

    expect(await findButton('Problem set, Assignment, Repeats, 12 Feb')).toBeOnTheScreen();
  });

  it('renames the later occurrences when the student chooses them', async () => {
    const { pressButton } = await renderTodos(scenarios['todos-repeating']);
    await pressButton(/^Problem sheet.*Fri/);
    await enterName('Exercises');
    await pressButton('Save');

    await pressButton('This and all later ones');

    expect(await findButton(/^Exercises.*12 Feb/)).toBeOnTheScreen();
  });

  it('opens the page of an imported to-do', async () => {
    const { services, user, pressButton } = await renderTodos(scenarios['todos-repeating']);
    const openUrl = jest.spyOn(services.linking, 'openUrl');
    await pressButton(/^Market failure essay/);

    await user.press(await screen.findByRole('link', { name: 'Open in Canvas' }));

    await waitFor(() =>
      expect(openUrl).toHaveBeenCalledWith('https://canvas.example.edu/courses/201/assignments/7'),
    );
  });

  it('saves a date chosen in the picker', async () => {
    const { pressButton } = await renderTodos();
    await pressButton(/^Read chapter 6/);
    await pressButton(/^Due/);
    fireEvent(await screen.findByLabelText('Date'), 'change', new Date(2027, 1, 6));
    await pressButton('Set date');

    await pressButton('Save');

    expect(await findButton('Read chapter 6, Contract Law · Reading, Sat')).toBeOnTheScreen();
  });

  it('keeps typed text after going back from a picker', async () => {
    const { pressButton } = await renderTodos(seedTimetable);
    await pressButton('New to-do');
    await enterName('Buy a lab coat');
    await pressButton(/^Module/);

    await pressButton('Back');

    expect(await screen.findByLabelText('To-do name')).toHaveDisplayValue('Buy a lab coat');
  });

  it('asks before discarding typed text', async () => {
    const { pressButton } = await renderTodos(seedTimetable);
    await pressButton('New to-do');
    await enterName('Buy a lab coat');

    await pressButton('Close');

    expect(await findButton(/^Discard/)).toBeOnTheScreen();
  });

  it('keeps typed text when the save fails', async () => {
    const { services, pressButton } = await renderTodos(seedTimetable);
    await pressButton('New to-do');
    await enterName('Buy a lab coat');
    services.sqlDriver.failures.inject('write');

    await pressButton('Add to-do');

    await screen.findByRole('alert');
    expect(screen.getByLabelText('To-do name')).toHaveDisplayValue('Buy a lab coat');
  });

  it('restores a deleted to-do with Undo', async () => {
    const { pressButton } = await renderTodos();
    await pressButton(/^Read chapter 6/);
    await pressButton('Delete');
    await waitFor(() => expect(screen.queryByText('Read chapter 6')).not.toBeOnTheScreen());

    await pressButton('Undo');

    expect(await findButton(/^Read chapter 6/)).toBeOnTheScreen();
  });

  it('restores cleared occurrences with Undo', async () => {
    const { pressButton } = await renderTodos(scenarios['todos-missed']);
    await pressButton('Clear 2 missed: Seminar reading');
    await waitFor(() => expect(screen.queryByRole('button', { name: /^Clear/ })).toBeNull());

    await pressButton('Undo');

    expect(await findButton('Clear 2 missed: Seminar reading')).toBeOnTheScreen();
  });

  it('opens no to-do with the second tap of a double tap on Clear', async () => {
    const { services, user, pressButton } = await renderTodos(scenarios['todos-missed']);
    services.deviceSettings.doubleTapTimeoutMs = 60_000;
    await pressButton('Clear 2 missed: Seminar reading');

    await user.press(screen.getAllByRole('button', { name: /^Seminar reading/ })[0]);

    await expect(screen.findByLabelText('To-do name', {}, { timeout: 500 })).rejects.toThrow();
  });

  it('ignores the second tap of a double tap on Clear that lands on Undo', async () => {
    const { services, pressButton } = await renderTodos(scenarios['todos-missed']);
    services.deviceSettings.doubleTapTimeoutMs = 60_000;
    await pressButton('Clear 2 missed: Seminar reading');

    await pressButton('Undo');

    expect(screen.getByText('2 missed to-dos cleared')).toBeOnTheScreen();
  });

  it('moves an overdue to-do to tomorrow from its menu', async () => {
    const { user, pressButton } = await renderTodos();
    await user.longPress(await findButton(/^Email lab partner/));

    await pressButton('Move to tomorrow');

    expect(await findButton('Email lab partner, Cognition, Tomorrow')).toBeOnTheScreen();
  });

  it('changes a date from the menu', async () => {
    const { user, pressButton } = await renderTodos();
    await user.longPress(await findButton(/^Read chapter 6/));
    await pressButton('Change date');

    await user.press(await screen.findByRole('radio', { name: 'In a week' }));

    expect(await findButton('Read chapter 6, Contract Law · Reading, 10 Feb')).toBeOnTheScreen();
  });

  it('restores the previous deadline with Undo', async () => {
    const { user, pressButton } = await renderTodos();
    await user.longPress(await findButton(/^Email lab partner/));
    await pressButton('Move to tomorrow');
    await findButton(/^Email lab partner.*Tomorrow/);

    await pressButton('Undo');

    expect(await findButton(/^Email lab partner.*Yesterday/)).toBeOnTheScreen();
  });

  it('counts a ticked step in its assignment', async () => {
    const { user } = await renderTodos();

    await user.press(await screen.findByRole('checkbox', { name: 'Find six sources' }));

    expect(await findButton(/^Market failure essay.*2 of 3 steps/)).toBeOnTheScreen();
  });

  it('filters by module', async () => {
    const { user, pressButton } = await renderTodos();
    await pressButton('Filter');

    await user.press(await screen.findByRole('radio', { name: 'Cognition' }));
    await pressButton('Show to-dos');

    expect(await screen.findByRole('checkbox')).toHaveAccessibleName('Email lab partner');
  });
});
