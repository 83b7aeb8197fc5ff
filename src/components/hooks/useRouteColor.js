import { sumBy } from 'es-toolkit';
import { useTheme } from 'react-native-paper';

import { getRouteNumber } from '../../../core/text/routeLabels.js';

/** Returns the colour for a route `name`. Routes with one line number share a colour. */
export function useRouteColor(name) {
  const { routePalette } = useTheme().colors;
  const digits = getRouteNumber(name)?.replace(/\D/g, '');
  const hash = digits ? Number(digits) : sumBy([...name], (character) => character.codePointAt(0));
  return routePalette[hash % routePalette.length];
}
