/**
 * Sends ride `events` to the recorder of a test `device`, each at its receivedAt. Consecutive fixes
 * with one receivedAt are one delivery. Returns the route id that start or finish gave, if any.
 */
export async function playEvents(device, events, routeFields) {
  const { clock, recorder } = device;
  let routeId;
  let fixes = [];
  for (const [index, event] of events.entries()) {
    clock.setTime(event.receivedAt);
    if (event.type === 'fix') {
      fixes.push(event);
      const nextEvent = events[index + 1];
      if (nextEvent?.type === 'fix' && nextEvent.receivedAt === event.receivedAt) continue;
      await recorder.receiveFixes(fixes);
      fixes = [];
    } else if (event.type === 'addStop') {
      await recorder.addStop();
    } else {
      routeId = (await recorder[event.type](routeFields)) ?? routeId;
    }
  }
  return routeId;
}
