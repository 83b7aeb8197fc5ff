import { unfinishedRouteAtom } from '../../src/state/selectors.js';

const ROUTE_FIELDS = { serviceType: 'REGULAR', direction: 'OUTBOUND', session: null };

function throwError(error) {
  throw error;
}

async function addStop({ recorder, editor }, routeId, { name, notes }) {
  const stop = await recorder.addStop();
  if (stop && (name || notes)) {
    await editor.updateStop(routeId, stop.id, { manualName: name, notes: notes ?? undefined });
  }
}

/**
 * Sends a ride's `events` to the services of a test `device`, each at its receivedAt, and returns
 * the route's id. Consecutive fixes with one receivedAt are one delivery.
 */
export async function playEvents(
  device,
  { name, resolution, itinerary, events },
  onStopError = throwError
) {
  const { clock, recorder, store } = device;
  let routeId = store.get(unfinishedRouteAtom)?.id;
  let fixes = [];
  for (const [index, event] of events.entries()) {
    clock.setTime(event.receivedAt);
    if (event.type === 'fix') {
      fixes.push(event);
      const nextEvent = events[index + 1];
      if (nextEvent?.type === 'fix' && nextEvent.receivedAt === event.receivedAt) continue;
      await recorder.receiveFixes(fixes);
      fixes = [];
    } else if (event.type === 'start') {
      routeId = await recorder.start({ ...ROUTE_FIELDS, name, resolution }, itinerary);
    } else if (event.type === 'addStop') {
      await addStop(device, routeId, event).catch(onStopError);
    } else {
      await recorder[event.type]();
    }
  }
  return routeId;
}
