import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import Papa from 'papaparse';

// Higher levels take several times as long on Hermes, for a slightly smaller file.
const COMPRESSION_LEVEL = 1;
const NEWLINE = '\r\n';

/** A zip archive of CSV tables, compressed as rows are added. */
export function createTableArchive(modifiedTime) {
  const parts = [];
  const streamsByName = new Map();
  const zip = new Zip();
  const completion = new Promise((resolve, reject) => {
    zip.ondata = (error, part, isFinal) => {
      parts.push(part);
      if (error) reject(error);
      else if (isFinal) resolve();
    };
  });

  return {
    /** Appends `rows`: objects whose keys are the table's columns. */
    addRows(fileName, rows) {
      const isNewTable = !streamsByName.has(fileName);
      if (isNewTable) {
        const stream = new ZipDeflate(fileName, { level: COMPRESSION_LEVEL });
        stream.mtime = modifiedTime;
        zip.add(stream);
        streamsByName.set(fileName, stream);
      }
      const text = Papa.unparse(rows, { header: isNewTable, newline: NEWLINE }) + NEWLINE;
      streamsByName.get(fileName).push(strToU8(text));
    },

    async finishArchive() {
      for (const stream of streamsByName.values()) stream.push(new Uint8Array(), true);
      zip.end();
      await completion;
      return concatBytes(...parts);
    },
  };
}
