import { readGtfs } from './readExports.js';
import { AGENCY_ID } from '../../core/records/networkRecords.js';
import { agencyAtom, routesAtom } from '../../src/state/selectors.js';

const AGENCY_FIELDS = {
  agencyName: 'Town Buses, Ltd',
  agencyUrl: 'https://buses.example.com',
  serviceDays: ['monday', 'tuesday', 'wednesday', 'thursday', 'friday'],
  startDate: Date.UTC(2027, 0, 7),
  endDate: Date.UTC(2027, 11, 31),
};

export const storeAgency = ({ records }, fields) =>
  records.updateRecord('AGENCY', AGENCY_ID, (agency) => ({
    ...agency,
    ...AGENCY_FIELDS,
    ...fields,
  }));

/** Resolves to the content of an export of `routes`, by default all that the device has. */
export async function exportRoutes(services, format, routes = services.store.get(routesAtom)) {
  if (format === 'GTFS' && !services.store.get(agencyAtom)) await storeAgency(services);
  return (
    await services.exporter.createFile(
      routes.map(({ id }) => id),
      { format }
    )
  ).content;
}

export const exportFeed = async (services, routes) =>
  readGtfs(await exportRoutes(services, 'GTFS', routes));
