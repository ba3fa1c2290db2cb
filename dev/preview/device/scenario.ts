/** Each scenario is a separate device, with its own files, settings and purchases. */
export const SCENARIOS = ['sample', 'first-launch', 'large'] as const;

type Scenario = (typeof SCENARIOS)[number];

const requestedScenario = new URLSearchParams(location.search).get('scenario');

export const scenario: Scenario =
  SCENARIOS.find(name => name === requestedScenario) ?? 'sample';

export const STORAGE_PREFIX = `platemark.${scenario}`;
