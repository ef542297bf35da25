import { synchronizeState } from '../simulation/synchronizeState';
import type { GatewayState } from '../state';
import { cloneJson } from '../values';

/**
 * Synchronises the state around `control`, so that its change applies from the current instant:
 * what was already due happens first, and the consequences start at once.
 */
export function bindControl<Arguments extends unknown[], Result>(
  state: GatewayState,
  control: (state: GatewayState, ...args: Arguments) => Result,
): (...args: Arguments) => Result {
  return (...args) => {
    synchronizeState(state);
    const result = control(state, ...args);
    synchronizeState(state);
    return cloneJson(result);
  };
}
