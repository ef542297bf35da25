import { Profiler } from 'react';

export const recordRender = jest.fn();

/** Wraps `Component` so that each commit of it, or of a descendant, calls `recordRender(id)`. */
export function profileComponent(Component, getId) {
  return function ProfiledComponent(props) {
    return (
      <Profiler id={getId(props)} onRender={(id) => recordRender(id)}>
        <Component {...props} />
      </Profiler>
    );
  };
}
