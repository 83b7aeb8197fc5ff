import { saveEdit } from './routeActions.js';
import { AGENCY_ID } from '../../../core/records/networkRecords.js';

function editRandomItem(simulation, device, collectionName, edit) {
  const items = [...(device.getNetwork()?.[collectionName].values() ?? [])];
  // The first items are preferred, so that two devices often edit the same one.
  const item = simulation.random.sampleItem(items.filter(({ name }) => name).slice(0, 2));
  return item && saveEdit(simulation, device, (services) => edit(services, item, items));
}

const editSharedStop = (simulation, device) =>
  editRandomItem(simulation, device, 'stopsById', ({ transitNetwork }, stop) => {
    const field = simulation.random.sampleItem(['manualName', 'notes']);
    return transitNetwork.updateStop(stop.id, { [field]: simulation.journal.createToken() });
  });

const mergeStops = (simulation, device) =>
  editRandomItem(simulation, device, 'stopsById', ({ transitNetwork }, stop, stops) =>
    transitNetwork.mergeStops(stop.id, simulation.random.sampleItem(stops).id)
  );

const splitStop = (simulation, device) =>
  editRandomItem(simulation, device, 'stopsById', ({ transitNetwork }, { id, visits }) =>
    transitNetwork.splitStop(id, [visits.at(-1).key])
  );

const renameLine = (simulation, device) =>
  editRandomItem(simulation, device, 'linesById', ({ transitNetwork }, line) =>
    transitNetwork.renameLine(line.id, simulation.journal.createToken())
  );

const editHeadsign = (simulation, device) =>
  editRandomItem(simulation, device, 'linesById', async ({ history, transitNetwork }, { id }) => {
    const entry = {
      [simulation.random.sampleItem(['INBOUND', 'LOOP'])]: simulation.journal.createToken(),
    };
    const update = (line) => ({ ...line, headsigns: { ...line.headsigns, ...entry } });
    await transitNetwork.pinIds({ lineIds: [id] });
    return history.applyEdit({}, [{ type: 'LINE', id, update }]);
  });

function editAgency(simulation, device) {
  const update = (agency) => ({ ...agency, agencyName: simulation.journal.createToken() });
  return saveEdit(simulation, device, ({ history }) =>
    history.applyEdit({}, [{ type: 'AGENCY', id: AGENCY_ID, update }])
  );
}

export const NETWORK_ACTIONS = [
  { performAction: editSharedStop, weight: 10 },
  { performAction: mergeStops, weight: 2 },
  { performAction: splitStop, weight: 2 },
  { performAction: renameLine, weight: 3 },
  { performAction: editHeadsign, weight: 5 },
  { performAction: editAgency, weight: 7 },
];
