import { readExtract } from '../../functions/src/roads/import/readExtract.js';
import { storeExtract } from '../../functions/src/roads/import/storeExtract.js';
import { buildTiles } from '../../functions/src/roads/tiles/buildTiles.js';
import { getAdminServices } from '../testing/emulators.js';
import { createTownElements } from '../town/createTownElements.js';

/** Imports the extract at `pbfPath`, or else the sample town, into the Firestore emulator. */
export async function seedRoads(pbfPath) {
  const extract = await (pbfPath ? readExtract(pbfPath) : buildTiles(() => [createTownElements()]));
  await storeExtract(getAdminServices().firestore, extract, { region: pbfPath ?? 'sample-town' });
}
