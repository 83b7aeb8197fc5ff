import { getAdminClients } from '../../functions/src/http/getAdminClients.js';
import { readExtract } from '../../functions/src/roads/import/readExtract.js';
import { storeExtract } from '../../functions/src/roads/import/storeExtract.js';
import { buildTiles } from '../../functions/src/roads/tiles/buildTiles.js';
import { createTownElements } from '../town/createTownElements.js';

/** Imports the extract at `pbfPath`, or else the sample town, into the Firestore emulator. */
export async function seedRoads(pbfPath) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('FIRESTORE_EMULATOR_HOST must be set');
  const extract = await (pbfPath ? readExtract(pbfPath) : buildTiles(() => [createTownElements()]));
  await storeExtract(getAdminClients().firestore, extract, { region: pbfPath ?? 'sample-town' });
}
