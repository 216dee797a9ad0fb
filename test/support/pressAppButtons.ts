import { screen } from '@testing-library/react-native';

/** Presses each named button in turn in the app that `renderApp` launched. */
export async function pressAppButtons(user, ...buttonNames) {
  for (const name of buttonNames) await user.press(await screen.findByRole('button', { name }));
}
