import { without } from 'es-toolkit';

import { describeDifference } from './describeDifference.js';
import { ROUTE_FIELDS, STOP_FIELDS } from '../../../core/route/routeRecord.js';
import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';

const { route } = createFinishedRoute();
const [stop] = route.stops;

test.each([
  ...without(Object.keys(ROUTE_FIELDS.authoredGroups), 'conflict').map((group) => [
    group,
    null,
    route,
  ]),
  ...['presence', ...Object.keys(STOP_FIELDS.authoredGroups)].map((group) => [
    group,
    stop.id,
    stop,
  ]),
])('the group %s has a title and a text', (group, stopId, value) => {
  const { title, texts } = describeDifference(
    { group, stopId, values: { original: value, copy: value } },
    { formatTime: String, formatDistance: String }
  );
  for (const text of [title, texts.original]) expect(text).toMatch(/^(?!.*undefined).+/);
});
