import { selectAtom } from 'jotai/utils';

import { routesAtom } from '../../state/selectors.js';

/** Keeps its value while only the unfinished route changes, so Add Stop renders no list row. */
export const finishedRoutesAtom = selectAtom(
  routesAtom,
  (routes) => routes.filter((route) => route.state === 'FINISHED'),
  (first, second) =>
    first.length === second.length && first.every((route, index) => route === second[index])
);
