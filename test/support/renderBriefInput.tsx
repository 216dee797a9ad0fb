import { screen } from '@testing-library/react-native';

import { seedTimetable } from '@dev/scenarios/midTerm';
import { seedPlus } from '@dev/scenarios/plus.scenarios';

import { pressAppButtons } from './appButtons';
import { renderApp } from './renderApp';

async function seedPlusStudent(context) {
  await seedTimetable(context);
  await seedPlus(context);
}

/** Launches the app with Plus and opens Break it down from To-dos. */
export async function renderBriefInput(options) {
  const app = await renderApp({ scenario: seedPlusStudent, ...options });
  await app.user.press(screen.getByRole('tab', { name: /^To-dos/ }));
  await pressAppButtons(app.user, 'To-do options', /^Break it down/);
  await screen.findByLabelText('Or paste its text');
  return app;
}
