import { fireEvent, screen } from '@testing-library/react-native';

import { ESSAY_BRIEF } from '@dev/scenarios/sampleBriefs';
import { renderBriefInput } from '@test/support/renderBriefInput';

describe('acceptance check 9: a brief due in 21 days', () => {
  // Today is 3 February and the brief is due on 24 February.
  it('has its last step two days before the due date', async () => {
    const { user } = await renderBriefInput();

    fireEvent.changeText(screen.getByLabelText('Or paste its text'), ESSAY_BRIEF);
    await user.press(screen.getByRole('button', { name: 'Find the parts' }));
    await user.press(await screen.findByRole('button', { name: 'Plan 2 parts' }));
    await user.press(await screen.findByRole('button', { name: 'Add 9 steps to my weeks' }));
    await screen.findByText('0 of 9 done');

    expect(screen.getByText(/^Finishes Mon,? 22 Feb, two days early$/)).toBeOnTheScreen();
  });
});
