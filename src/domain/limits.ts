/** The `maxItems` of each list in docs/gateway-openapi.yaml. */
export const LIST_LIMITS = {
  nodes: 32,
  devices: 2_500,
  deviceEvents: 100,
  priorityDevices: 3,
  profiles: 50,
  schedules: 10,
  speedTests: 50,
  securityEvents: 10_000,
} as const;
