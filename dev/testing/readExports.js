// Reads exported files back with parsers that share no code with the GPX writer or importer.
import { gpx as convertGpx } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { mapValues, partition } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { validateXML } from 'xmllint-wasm';

/** Returns the wpt and trk elements of `text` as GeoJSON features. Throws on malformed XML. */
export function readGpx(text) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const { features } = convertGpx(parser.parseFromString(text, 'text/xml'));
  const [stops, tracks] = partition(features, ({ geometry }) => geometry.type === 'Point');
  return { stops, tracks };
}

/** Returns the violations in `text` of the GPX 1.1 schema file at `schemaPath`. */
export async function findSchemaErrors(text, schemaPath) {
  const { errors } = await validateXML({ xml: text, schema: await readFile(schemaPath, 'utf8') });
  return errors.map(({ message }) => message);
}

export const readCsv = (text) =>
  Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true }).data;

/** Returns the rows of each table in the zip `bytes`, by file name. */
export const readGtfs = (bytes) => mapValues(unzipSync(bytes), (file) => readCsv(strFromU8(file)));
