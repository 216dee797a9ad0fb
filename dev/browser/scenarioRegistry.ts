import type { Scenario, ScenarioMap } from '../scenarios/scenario';

const scenarioModules = require.context('../scenarios', false, /\.scenarios\.ts$/);

const SCENARIOS = new Map(
  scenarioModules
    .keys()
    .flatMap((path) => Object.entries(scenarioModules<{ scenarios: ScenarioMap }>(path).scenarios)),
);

export const SCENARIO_NAMES = [...SCENARIOS.keys()].sort();

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS.get(name);
  if (!scenario)
    throw new Error(`scenario must be one of ${SCENARIO_NAMES.join(', ')}, received ${name}`);
  return scenario;
}
