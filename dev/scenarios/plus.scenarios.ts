import { updateSettings } from '@/database/settings';
import { purchaseProduct } from '@/use-cases/purchases/purchaseProduct';

import type { ScenarioContext, ScenarioMap } from './scenario';

export async function seedPlus(context: ScenarioContext): Promise<void> {
  await purchaseProduct(context, 'yearPass');
}

/** Each adds to another scenario, as in `?scenario=mid-term,plus`. */
export const scenarios: ScenarioMap = {
  plus: seedPlus,
  'plus-yearly': async (context) => {
    await purchaseProduct(context, 'yearly');
  },
  'plus-canceled': async (context) => {
    await purchaseProduct(context, 'monthly');
    context.services.purchases.cancelRenewal();
  },
  'plus-offline': async (context) => {
    await purchaseProduct(context, 'monthly');
    context.services.purchases.connectionState = 'unreachable';
    context.services.clock.setCurrentTime(new Date(2027, 2, 8, 10, 24));
  },
  'plus-expired': async (context) => {
    await seedPlus(context);
    context.services.clock.setCurrentTime(new Date(2027, 8, 6, 10, 24));
  },
  'plus-legacy': ({ database }) =>
    updateSettings(database, { firstLaunchAt: new Date(2026, 9, 1).getTime() }),
};
