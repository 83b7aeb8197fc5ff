import { sumBy } from 'es-toolkit';
import { useTheme } from 'react-native-paper';

import { getRouteNumber } from '../../../core/text/routeLabels.js';

/** Returns the colour for a route `name` among a theme's colours. A line number has one colour. */
export function getRouteColor(name, { routePalette }) {
  const digits = getRouteNumber(name)?.replace(/\D/g, '');
  const hash = digits ? Number(digits) : sumBy([...name], (character) => character.codePointAt(0));
  return routePalette[hash % routePalette.length];
}

export const useRouteColor = (name) => getRouteColor(name, useTheme().colors);
