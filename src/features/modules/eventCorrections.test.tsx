import { screen } from '@testing-library/react-native';

import { seedTimetable } from '@dev/scenarios/midTerm';
import { pressAppButtons } from '@test/support/appButtons';
import { renderApp } from '@test/support/renderApp';

describe('the module editor', () => {
  it('hides a kind of event', async () => {
    const { user } = await renderApp({ scenario: seedTimetable });
    await user.press(screen.getByRole('tab', { name: 'Settings' }));
    await pressAppButtons(user, /^Modules and terms/, /^Statistics/, /^STAT210 Statistics Lecture/);

    await user.press(await screen.findByRole('radio', { name: 'Nothing' }));
    await pressAppButtons(user, 'Done');

    expect(
      await screen.findByRole('button', { name: /Lecture, \d+ hidden events/ }),
    ).toBeOnTheScreen();
  });
});
