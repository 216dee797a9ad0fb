import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { scenarios, seedAcceptedPlan } from '@dev/scenarios/planning.scenarios';
import { seedPlus } from '@dev/scenarios/plus.scenarios';
import { ESSAY_BRIEF } from '@dev/scenarios/sampleBriefs';
import { pressAppButtons } from '@test/support/appButtons';
import { renderApp } from '@test/support/renderApp';
import { renderBriefInput } from '@test/support/renderBriefInput';

async function submitBrief(text) {
  const { user } = await renderBriefInput();
  fireEvent.changeText(screen.getByLabelText('Or paste its text'), text);
  await pressAppButtons(user, 'Find the parts');
  return user;
}

function ControllableWebViewHost({ accessibilityLabel, onMessage }) {
  return <View testID={accessibilityLabel} onMessage={onMessage} />;
}

async function attachFile() {
  const { user, services } = await renderBriefInput({ WebViewHost: ControllableWebViewHost });
  services.filePicker.queueFile({ fileName: 'brief.pdf', content: '%PDF-' });
  await pressAppButtons(user, /^Attach the brief/);
  const page = await screen.findByTestId('Brief reader', { includeHiddenElements: true });
  return { user, page };
}

async function openPlan(...seedFunctions) {
  const { user } = await renderApp({
    scenario: async (context) => {
      for (const seed of seedFunctions) await seed(context);
    },
  });
  await user.press(screen.getByRole('tab', { name: /^To-dos/ }));
  await pressAppButtons(user, /^Market failure essay, /, 'Open plan');
  await screen.findByText(/ of 9 done$/);
  return user;
}

describe('Break it down', () => {
  it('refuses to write the work', async () => {
    await submitBrief('Write my essay on tariffs');

    expect(screen.getByText('The writing stays yours')).toBeOnTheScreen();
  });

  it('asks for a due date when the brief has none', async () => {
    await submitBrief('Write an essay on tariffs.');

    expect(screen.getByText('Add the date it’s due.')).toBeOnTheScreen();
  });

  it('says beside its button why nothing was planned', async () => {
    await submitBrief('Write an essay on tariffs.');

    expect(screen.getByText('Check the due date first.')).toBeOnTheScreen();
  });

  it('offers Undo when a brief replaces its earlier plan', async () => {
    const { user } = await renderBriefInput({
      scenario: async (context) => {
        await seedAcceptedPlan(context);
        await seedPlus(context);
      },
    });
    fireEvent.changeText(screen.getByLabelText('Or paste its text'), ESSAY_BRIEF);
    await pressAppButtons(user, 'Find the parts', 'Plan 2 parts', /^Add \d+ steps/);
    await screen.findByText('0 of 9 done');

    await pressAppButtons(user, 'Undo');

    expect(await screen.findByText('1 of 9 done')).toBeOnTheScreen();
  });

  it('keeps a deselected part deselected after a return to the form', async () => {
    const user = await submitBrief(ESSAY_BRIEF);
    await user.press(await screen.findByRole('checkbox', { name: /^Part A/ }));

    await pressAppButtons(user, 'Back', 'Find the parts');

    expect(await screen.findByRole('button', { name: 'Plan 1 part' })).toBeOnTheScreen();
  });

  it('takes the title from a brief that is analysed in time slices', async () => {
    await renderBriefInput();

    fireEvent.changeText(
      screen.getByLabelText('Or paste its text'),
      ESSAY_BRIEF.padEnd(21_000, '\n\nThe handbook applies.'),
    );

    expect(await screen.findByDisplayValue('Market failure essay')).toBeOnTheScreen();
  });

  it('unmounts the extractor on Cancel', async () => {
    const { user } = await attachFile();

    await pressAppButtons(user, 'Cancel');

    expect(screen.queryByTestId('Brief reader', { includeHiddenElements: true })).toBeNull();
  });

  it('names the cause when a file cannot be read', async () => {
    const { page } = await attachFile();

    fireEvent(page, 'message', JSON.stringify({ type: 'failed', failure: 'encrypted' }));

    expect(await screen.findByText(/locked with a password/)).toBeOnTheScreen();
  });

  it('adds the student’s own step to a proposal', async () => {
    const user = await submitBrief(ESSAY_BRIEF);

    await pressAppButtons(user, 'Plan 2 parts', 'Add a step');
    fireEvent.changeText(await screen.findByLabelText('Step'), 'Ask the tutor');
    await pressAppButtons(user, 'Save');

    expect(await screen.findByText('Add 10 steps to my weeks')).toBeOnTheScreen();
  });
});

describe('an accepted plan', () => {
  it('can be ticked without Plus', async () => {
    const user = await openPlan(seedAcceptedPlan);

    await user.press(screen.getByRole('checkbox', { name: 'Find sources for the essay' }));

    expect(await screen.findByText('2 of 9 done')).toBeOnTheScreen();
  });

  it('shows the paywall for Make it smaller without Plus', async () => {
    const user = await openPlan(seedAcceptedPlan);

    await pressAppButtons(user, /^Find sources/, /^Make it smaller/);

    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });

  it('keeps its progress when a part is added', async () => {
    const user = await openPlan(seedAcceptedPlan, seedPlus);
    await pressAppButtons(user, 'Plan options', 'Change the parts', 'Type a part');
    fireEvent.changeText(await screen.findByLabelText('Part'), 'Interview a trader');

    await pressAppButtons(user, 'Save', 'Update the plan');

    expect(await screen.findByText('1 of 10 done')).toBeOnTheScreen();
  });

  it('is back on schedule after spreading what is left', async () => {
    const user = await openPlan(scenarios['plan-behind'], seedPlus);

    await pressAppButtons(user, 'Spread what’s left');

    expect(await screen.findByText(/two days early/)).toBeOnTheScreen();
  });

  it('finishes two days before an extended deadline', async () => {
    const user = await openPlan(scenarios['plan-deadline-passed'], seedPlus);

    await pressAppButtons(user, 'Change the deadline');
    await user.press(await screen.findByRole('radio', { name: '1 more week' }));
    await pressAppButtons(user, 'Set deadline');

    expect(await screen.findByText('Finishes Mon 1 Mar, two days early')).toBeOnTheScreen();
  });

  it('refuses a new deadline in the past', async () => {
    const user = await openPlan(scenarios['plan-deadline-passed']);

    await pressAppButtons(user, 'Change the deadline');
    fireEvent(await screen.findByLabelText('New deadline'), 'change', new Date(2027, 1, 20));

    expect(screen.getByRole('button', { name: 'Set deadline' })).toBeDisabled();
  });

  it('completes its assignment once every step is done', async () => {
    const user = await openPlan(scenarios['plan-steps-completed']);

    await pressAppButtons(user, 'I’ve handed it in');

    expect(await screen.findByText('This assignment is done')).toBeOnTheScreen();
  });

  it('returns to To-dos after Undo', async () => {
    const user = await openPlan(seedAcceptedPlan);
    await pressAppButtons(user, 'Plan options', /^Delete plan/);
    await waitFor(() => expect(screen.queryByText(/^Find sources/)).not.toBeOnTheScreen());

    await pressAppButtons(user, 'Undo');

    expect(await screen.findByText('Find sources for the essay')).toBeOnTheScreen();
  });
});
