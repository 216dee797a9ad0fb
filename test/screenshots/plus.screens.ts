import { createSettingsSteps } from '../support/createSettingsSteps';
import { defineScreenStates } from '../support/defineScreenStates';
import { pressButton } from '../support/pressButtons';

const openSubscription = createSettingsSteps('Subscription');
const openAppearance = createSettingsSteps('Looks');

function definePaywallState(name, { store = {}, buttonName, beforePress, afterPress } = {}) {
  async function openPaywall(page) {
    await page.evaluate(
      (values) => void Object.assign(window.preview.services.purchases, values),
      store,
    );
    await openSubscription(page);
    await pressButton(page, 'See plans');
    await beforePress?.(page);
    if (buttonName) await pressButton(page, buttonName);
    await afterPress?.(page);
  }
  return { name, scenario: 'mid-term', prepare: openPaywall };
}

async function selectOptions(page, names) {
  for (const name of names) await page.getByRole('radio', { name, exact: true }).click();
}

defineScreenStates('paywall', [
  definePaywallState('plans'),
  definePaywallState('loading', { store: { connectionState: 'unresponsive' } }),
  definePaywallState('store-unreachable', { store: { connectionState: 'unreachable' } }),
  definePaywallState('pending', {
    store: { purchaseStatus: 'pending' },
    buttonName: 'Get the pass',
  }),
  definePaywallState('not-completed', {
    store: { purchaseStatus: 'refused' },
    buttonName: 'Get the pass',
  }),
  definePaywallState('timed-out', {
    store: { purchaseStatus: 'unanswered' },
    buttonName: 'Get the pass',
    beforePress: (page) => page.clock.install(),
    afterPress: (page) => page.clock.fastForward(30_000),
  }),
  definePaywallState('not-stored', {
    buttonName: 'Get the pass',
    beforePress: (page) =>
      page.evaluate(() => window.preview.services.sqlDriver.failures.inject('write')),
  }),
  definePaywallState('purchased', { buttonName: 'Get the pass' }),
  definePaywallState('nothing-to-restore', { buttonName: 'Restore purchase' }),
]);

defineScreenStates('subscription', [
  { name: 'free', scenario: 'mid-term', prepare: openSubscription },
  ...['yearly', 'canceled', 'offline', 'expired', 'legacy'].map((name) => ({
    name,
    scenario: `mid-term,plus-${name}`,
    prepare: openSubscription,
  })),
]);

defineScreenStates('appearance', [
  {
    name: 'plus',
    scenario: 'mid-term,plus',
    prepare: async (page) => {
      await openAppearance(page);
      await page.getByRole('switch', { name: 'Highlighted headings' }).click();
      await selectOptions(page, ['Dotted', 'Sepia']);
    },
  },
  {
    name: 'free-preview',
    scenario: 'mid-term',
    prepare: async (page) => {
      await openAppearance(page);
      await selectOptions(page, ['Grid', 'Forest']);
    },
  },
]);

defineScreenStates('fonts', [
  {
    name: 'settings',
    scenario: 'mid-term',
    prepare: createSettingsSteps('Font, size and spacing'),
  },
]);
