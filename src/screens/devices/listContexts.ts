import { createContext } from 'react';

/** FlashList passes no custom props to its `CellRendererComponent`. */
export const IsCellAnimatedContext = createContext(false);

/** True while the list is touched or scrolled. */
export const IsListInteractingContext = createContext(false);
