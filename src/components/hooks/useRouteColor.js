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
  const { colorsByLineKey, usedColors } = useAtomValue(lineColorsAtom);
  return useCallback(
    (route) => {
      // A line's first run has, while it is recorded, the colour that the line will get.
      const color =
        colorsByLineKey.get(getLineKey(route)) ?? selectDefaultColor(route.name, usedColors);
      return adaptLineColor(color, theme);
    },
    [colorsByLineKey, usedColors, theme]
  );
}

export const useRouteColor = (route) => useRouteColors()(route);
