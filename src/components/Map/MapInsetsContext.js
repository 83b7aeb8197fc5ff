import { createContext } from 'react';

/** { top, bottom }: the margins of a MapCanvas that its layout covers. */
export const MapInsetsContext = createContext({ top: 0, bottom: 0 });
