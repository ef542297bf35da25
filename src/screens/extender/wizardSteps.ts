export const WIZARD_STEPS = [
  'model',
  'plugIn',
  'powerLight',
  'search',
  'placement',
  'room',
] as const;

export type WizardStep = (typeof WIZARD_STEPS)[number];

export const SEARCH_TIMEOUT_MS = 180_000;
