import type { AppContext } from '@/use-cases/AppContext';
import { launchApp } from '@/use-cases/launch/launchApp';

import type { FakeDeviceServices } from '../fakes/createFakeDeviceServices';

/** Wednesday of Spring, Week 4 in the sample timetable, during a lecture. */
export const DEFAULT_TIME = new Date(2027, 1, 3, 10, 24);

export interface ScenarioContext extends AppContext {
  services: FakeDeviceServices;
}

/** Puts the fake device into a state before the app launches. */
export type Scenario = (context: ScenarioContext) => Promise<void> | void;

/** Each `*.scenarios.ts` file exports one as `scenarios`. A key is a value of `?scenario=`. */
export type ScenarioMap = Record<string, Scenario>;

export async function runScenario(services: FakeDeviceServices, scenario: Scenario): Promise<void> {
  const context = await launchApp(services);
  await scenario({ ...context, services });
  await context.database.close();
}
