import { screen } from '@testing-library/react-native';

export function findButton(name) {
  return screen.findByRole('button', { name });
}

/** Presses each named button in turn in the app that `renderApp` launched. */
export async function pressAppButtons(user, ...buttonNames) {
  for (const name of buttonNames) await user.press(await findButton(name));
}
