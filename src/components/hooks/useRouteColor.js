import { useAtomValue } from 'jotai';
import { useCallback } from 'react';
import { useTheme } from 'react-native-paper';

import { getLineKey } from '../../../core/network/lineKey.js';
import { getLineColor } from '../../../core/network/service/lineColors.js';
import { chosenColorsAtom } from '../../state/networkAtoms.js';
import { adaptLineColor } from '../../styles/adaptLineColor.js';

/** Returns getColor({ name, serviceType }): the colour of a route or line in the current theme. */
export function useRouteColors() {
  const theme = useTheme();
  const chosenColors = useAtomValue(chosenColorsAtom);
  return useCallback(
    (route) => {
      const fields = { color: chosenColors.get(getLineKey(route)) };
      return adaptLineColor(getLineColor({ name: route.name, fields }), theme);
    },
    [chosenColors, theme]
  );
}

export const useRouteColor = (route) => useRouteColors()(route);
