import { createContext } from 'react';

/** True once the top of a `ScrollScreen` has scrolled out of view. */
export const IsScrolledContext = createContext(false);
