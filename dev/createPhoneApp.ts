import type { ComponentType } from 'react';

import { createNativeServices } from '@/adapters/createNativeServices';
import { createApp } from '@/shell/createApp';

import { FakePurchaseService } from './fakes/FakePurchaseService';

/** A development build uses the real adapters with a fake store. */
export function createPhoneApp(): ComponentType {
  const services = createNativeServices();
  return createApp({
    ...services,
    purchases: new FakePurchaseService(services.clock, services.configuration),
  });
}
