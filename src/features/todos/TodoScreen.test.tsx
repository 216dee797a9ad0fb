import { act, fireEvent, screen } from '@testing-library/react-native';

import { seedTodoList } from '@dev/scenarios/todos.scenarios';
import { findButton } from '@test/support/appButtons';
import { renderApp } from '@test/support/renderApp';

const TABLET_WINDOW = { width: 1180, height: 820 };

/** Types `title` into the pane of "Read chapter 6", without saving. */
async function renderEditedTodo(title) {
  const { services, user } = await renderApp({ scenario: seedTodoList, window: TABLET_WINDOW });
  const pressButton = async (name) => user.press(await findButton(name));
  await user.press(screen.getByRole('tab', { name: 'To-dos' }));
  await pressButton(/^Read chapter 6/);
  fireEvent.changeText(await screen.findByDisplayValue(/^Read chapter 6/), title);
  return { services, user, pressButton };
}

describe('a to-do that is edited beside its list', () => {
  it('is saved when the app goes to the background', async () => {
    const { services } = await renderEditedTodo('Read chapter 7');

    act(() => services.appLifecycle.setState('background'));

    expect(await findButton(/^Read chapter 7/)).toBeOnTheScreen();
  });

  it('still has its edits after a failed save', async () => {
    const { services, pressButton } = await renderEditedTodo('Read chapter 7');
    services.sqlDriver.failures.inject('write');
    await pressButton(/^Email/);
    await screen.findByText(/isn’t saved yet/);

    await pressButton(/^Read chapter 6/);

    expect(await screen.findByDisplayValue('Read chapter 7')).toBeOnTheScreen();
  });

  it('takes a date that is set in the list', async () => {
    const { user, pressButton } = await renderEditedTodo('Read chapter 7');
    await user.longPress(await findButton(/^Read chapter 6/));
    await pressButton('Change date');
    fireEvent(await screen.findByLabelText('Date'), 'change', new Date(2027, 1, 4));

    await pressButton('Set date');

    expect(await findButton('Due, Thu 4 Feb')).toBeOnTheScreen();
  });
});
