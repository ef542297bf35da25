import { createContext } from 'react';

/** FlashList passes no custom props to its `CellRendererComponent`. */
export const IsCellAnimatedContext = createContext(false);
