import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { scenarios, seedAcceptedPlan } from '@dev/scenarios/planning.scenarios';
import { seedPlus } from '@dev/scenarios/plus.scenarios';
import { ESSAY_BRIEF } from '@dev/scenarios/sampleBriefs';
import { renderApp } from '@test/support/renderApp';
import { renderBriefInput } from '@test/support/renderBriefInput';

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

async function submitBrief(text) {
  const { user } = await renderBriefInput();
  fireEvent.changeText(screen.getByLabelText('Or paste its text'), text);
  await pressButton(user, 'Plan my steps');
  return user;
}

function ControllableWebViewHost({ accessibilityLabel, onMessage }) {
  return <View testID={accessibilityLabel} onMessage={onMessage} />;
}

async function attachFile() {
  const { user, services } = await renderBriefInput({ WebViewHost: ControllableWebViewHost });
  services.filePicker.queueFile({ fileName: 'brief.pdf', content: '%PDF-' });
  await pressButton(user, /^Attach the brief/);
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
  await pressButton(user, /^Find six sources/);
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

  it('unmounts the extractor on Cancel', async () => {
    const { user } = await attachFile();

    await pressButton(user, 'Cancel');

    expect(screen.queryByTestId('Brief reader', { includeHiddenElements: true })).toBeNull();
  });

  it('names the cause when a file cannot be read', async () => {
    const { page } = await attachFile();

    fireEvent(page, 'message', JSON.stringify({ type: 'failed', failure: 'encrypted' }));

    expect(screen.getByText(/locked with a password/)).toBeOnTheScreen();
  });

  it('adds the student’s own step to a proposal', async () => {
    const user = await submitBrief(ESSAY_BRIEF);

    await pressButton(user, 'Add a step');
    fireEvent.changeText(await screen.findByLabelText('Step'), 'Ask the tutor');
    await pressButton(user, 'Save');

    expect(await screen.findByText('Add 10 steps to my weeks')).toBeOnTheScreen();
  });
});

describe('an accepted plan', () => {
  it('can be ticked without Plus', async () => {
    const user = await openPlan(seedAcceptedPlan);

    await user.press(screen.getByRole('checkbox', { name: 'Find six sources for the essay' }));

    expect(await screen.findByText('2 of 9 done')).toBeOnTheScreen();
  });

  it('shows the paywall for Make it smaller without Plus', async () => {
    const user = await openPlan(seedAcceptedPlan);

    await pressButton(user, /^Find six sources/);
    await pressButton(user, /^Make it smaller/);

    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });

  it('is back on schedule after spreading what is left', async () => {
    const user = await openPlan(scenarios['plan-behind'], seedPlus);

    await pressButton(user, 'Spread what’s left');

    expect(await screen.findByText(/two days early/)).toBeOnTheScreen();
  });

  it('finishes two days before an extended deadline', async () => {
    const user = await openPlan(scenarios['plan-deadline-passed'], seedPlus);

    await pressButton(user, 'Change the deadline');
    await user.press(await screen.findByRole('radio', { name: '1 more week' }));
    await pressButton(user, 'Set deadline');

    expect(await screen.findByText('Finishes Mon 1 Mar, two days early')).toBeOnTheScreen();
  });

  it('refuses a new deadline in the past', async () => {
    const user = await openPlan(scenarios['plan-deadline-passed']);

    await pressButton(user, 'Change the deadline');
    fireEvent(await screen.findByLabelText('New deadline'), 'change', new Date(2027, 1, 20));

    expect(screen.getByRole('button', { name: 'Set deadline' })).toBeDisabled();
  });

  it('completes its assignment once every step is done', async () => {
    const user = await openPlan(scenarios['plan-steps-completed']);

    await pressButton(user, 'I’ve handed it in');

    expect(await screen.findByText('This assignment is done')).toBeOnTheScreen();
  });

  it('returns to To-dos after Undo', async () => {
    const user = await openPlan(seedAcceptedPlan);

    await pressButton(user, 'Plan options');
    await pressButton(user, /^Delete plan/);
    await pressButton(user, 'Undo');

    expect(await screen.findByText('Find six sources for the essay')).toBeOnTheScreen();
  });
});
