import { createTestDevice, relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import { createEvent, createFixEvents, playRide } from '../../../dev/testing/rideEvents.js';
import { unfinishedRouteAtom } from '../../state/selectors.js';

let device;
let routeId;

const getStops = () => device.store.get(unfinishedRouteAtom).stops;
const getNotes = () => getStops().map(({ notes }) => notes);
const addStop = (timeS) => playRide(device, [createEvent('addStop', timeS)]);
const editStop = (index, changes) =>
  device.editor.updateStop(routeId, getStops()[index].id, changes);

beforeEach(async () => {
  device = await createTestDevice();
  routeId = await playRide(device, [createEvent('start', 0), ...createFixEvents(0, 10)]);
});

test('Undo steps back through taps and edits in order, and Redo brings each back', async () => {
  await addStop(10);
  await editStop(0, { notes: 'Shelter' });
  await addStop(20);
  await editStop(1, { notes: 'Bench', boardingCount: 3 });
  const stops = getStops();
  const states = [['Shelter', 'Bench'], ['Shelter', ''], ['Shelter'], [''], [], []];

  for (const expectedNotes of states.slice(1)) {
    await device.recorder.undoChange();
    expect(getNotes()).toEqual(expectedNotes);
  }
  for (const expectedNotes of states.slice(0, 4).reverse()) {
    await device.recorder.redoChange();
    expect(getNotes()).toEqual(expectedNotes);
  }
  expect(getStops()).toEqual(stops.map((stop) => ({ ...stop, updatedAt: expect.any(Number) })));
  await device.recorder.undoChange();
  expect(getNotes()).toEqual(states[1]);
});

test('Undo restores a stop that was deleted in the editor', async () => {
  await addStop(10);
  const [{ id }] = getStops();
  await device.editor.deleteStop(routeId, id);
  await device.recorder.undoChange();
  expect(getStops()).toMatchObject([{ id }]);
});

test('a new tap leaves nothing to redo', async () => {
  await addStop(10);
  await device.recorder.undoChange();
  await addStop(12);
  await device.recorder.redoChange();
  expect(getStops()).toHaveLength(1);
});

test('after a kill, Undo removes the last stop and Redo restores its note', async () => {
  await addStop(10);
  await editStop(0, { notes: 'Shelter' });
  device = await relaunchTestDevice(device);
  await device.recorder.undoChange();
  expect(getStops()).toEqual([]);
  await device.recorder.redoChange();
  expect(getNotes()).toEqual(['Shelter']);
});
