import { screen } from '@testing-library/react-native';

import { seedTimetable } from '@dev/scenarios/midTerm';
import { renderApp } from '@test/support/renderApp';

it('sends only the errors from before an opt-out', async () => {
  const { services, user } = await renderApp({ scenario: seedTimetable });
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await user.press(await screen.findByRole('button', { name: /^Privacy and diagnostics/ }));
  services.diagnostics.reportError('before');

  await user.press(await screen.findByRole('switch', { name: 'Send error reports' }));
  await screen.findByRole('switch', { name: 'Send error reports', checked: false });
  services.diagnostics.reportError('after');

  expect(services.diagnostics.sentErrors).toEqual(['before']);
});
