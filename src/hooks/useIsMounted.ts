import { useLayoutEffect, useRef } from 'react';

/** Returns a function that tells an asynchronous callback whether its component still exists. */
export function useIsMounted(): () => boolean {
  const isMountedRef = useRef(false);
  useLayoutEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return () => isMountedRef.current;
}
