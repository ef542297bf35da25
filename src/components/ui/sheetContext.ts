import { createContext } from 'react';

/** Null outside a sheet. `isOpen` returns false while the sheet slides away. */
export const SheetContext = createContext<{ isOpen: () => boolean } | null>(null);
