export const SUPPORTED_MODELS = {
  gateway: ['TG-600', 'TG-700'],
  extender: ['TX-600', 'TX-700'],
} as const;

export function isSupportedModel(role: keyof typeof SUPPORTED_MODELS, model: string): boolean {
  const normalizedModel = model.trim().toUpperCase();
  return SUPPORTED_MODELS[role].some((supportedModel) => supportedModel === normalizedModel);
}
