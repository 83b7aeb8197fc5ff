import { useAtomValue } from 'jotai';
import { useCallback } from 'react';
import { useTheme } from 'react-native-paper';

import { getLineKey } from '../../../core/network/lineKey.js';
import { selectDefaultColor } from '../../../core/network/service/lineColors.js';
import { lineColorsAtom } from '../../state/networkAtoms.js';
import { adaptLineColor } from '../../styles/adaptLineColor.js';

/** Returns getColor({ name, serviceType }): the colour of a route or line in the current theme. */
export function useRouteColors() {
  const theme = useTheme();
  const lineColors = useAtomValue(lineColorsAtom);
  return useCallback(
    (route) => {
      // A line's first run has, while it is recorded, the colour that the line will get.
      const color =
        lineColors.colorsByLineKey.get(getLineKey(route)) ??
        selectDefaultColor(route.name, lineColors);
      return adaptLineColor(color, theme);
    },
    [lineColors, theme]
  );
}

export const useRouteColor = (route) => useRouteColors()(route);
