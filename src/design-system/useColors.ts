import { createContext, use } from 'react';

import { darkColors, type Colors } from './colors';

export const ColorsContext = createContext(darkColors);

export function useColors(): Colors {
  return use(ColorsContext);
}
