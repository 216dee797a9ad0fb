import { act, screen } from '@testing-library/react-native';

import { CURRENT_WEEK_DATE, seedNote, seedTimetable } from '@dev/scenarios/midTerm';
import { findButton } from '@test/support/appButtons';
import { renderApp } from '@test/support/renderApp';

const SHARED_ITEMS = [{ kind: 'text', text: 'From the browser.' }];

async function seedUnreadShare(context) {
  await seedTimetable(context);
  context.services.share.receiveShare(SHARED_ITEMS);
}

describe('acceptance check 3: sharing text during a lecture', () => {
  it('appends it to the end of that module’s Week 4 note', async () => {
    const { services } = await renderApp({
      scenario: async (context) => {
        await seedTimetable(context);
        await seedNote(context, 'ECON201', CURRENT_WEEK_DATE, 'My own line.');
      },
    });

    await act(async () => services.share.receiveShare(SHARED_ITEMS));

    expect(
      await findButton(/^Microeconomics note · My own line\..*From the browser\./),
    ).toBeOnTheScreen();
  });

  it('confirms the destination on a cold start', async () => {
    await renderApp({ scenario: seedUnreadShare });

    expect(await screen.findByText('Added to ECON201, Week 4')).toBeOnTheScreen();
  });
});

it('keeps a share whose chooser is dismissed', async () => {
  const { user } = await renderApp({ scenario: seedUnreadShare, now: new Date(2027, 1, 3, 22) });
  await user.press(await findButton('Later'));

  await user.press(await findButton('Choose a module'));
  await user.press(await screen.findByRole('radio', { name: /^Cognition/ }));

  expect(await findButton(/^Cognition note · From the browser/)).toBeOnTheScreen();
});
