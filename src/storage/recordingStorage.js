// The unfinished route's track, under `recording:<routeId>:track:<segmentIndex>:<chunkIndex>`.
// A value is `<clockOffsetMs>:<encoded track>`, with the offset that its times were computed from.
import { groupBy, range, sortBy } from 'es-toolkit';
import * as v from 'valibot';

import { listKeys, readEntries, readJsonValue, writeEntries, writeJsonValue } from './entries.js';
import { KEY_PREFIXES } from './storageKeys.js';
import { joinTracks, shiftTrack } from '../../core/recording/segmentTracks.js';
import { decodeTrack, encodeTrack } from '../../core/track/trackCodec.js';

const WAYPOINTS_PER_CHUNK = 100;
// The screen draws between reads, so this bounds the time for which decoding blocks it.
const CHUNKS_PER_READ = 100;

export const getRoutePrefix = (routeId) => `${KEY_PREFIXES.recording}${routeId}:`;
const getTrackPrefix = (routeId) => `${getRoutePrefix(routeId)}track:`;
const getItineraryKey = (routeId) => `${getRoutePrefix(routeId)}itinerary`;

const pointSchema = v.object({ lat: v.number(), lon: v.number() });
const pathSchema = v.array(v.object({ ...pointSchema.entries, offsetM: v.number() }));
const itinerarySchema = v.object({
  outline: pathSchema,
  stops: pathSchema,
  otherStops: v.optional(v.array(pointSchema)),
});

export const writeItinerary = (keyValueStore, routeId, itinerary) =>
  writeJsonValue(keyValueStore, getItineraryKey(routeId), itinerary);

/** Returns the itinerary that the route rides again, or null if it has no readable one. */
export async function readItinerary(keyValueStore, routeId) {
  const itinerary = await readJsonValue(keyValueStore, getItineraryKey(routeId));
  return v.is(itinerarySchema, itinerary) ? itinerary : null;
}

/** Stores one live `segment`, rewriting only the chunks that have changed. */
export function createChunkWriter(keyValueStore, routeId, segment) {
  let firstDirtyIndex = Infinity;
  let chunkCount = 0;

  function createEntry(chunkIndex) {
    const startIndex = chunkIndex * WAYPOINTS_PER_CHUNK;
    const track = segment.getTrack(startIndex, startIndex + WAYPOINTS_PER_CHUNK);
    return [
      `${getTrackPrefix(routeId)}${segment.segmentIndex}:${chunkIndex}`,
      `${segment.getClockOffsetMs()}:${encodeTrack(track)}`,
    ];
  }

  /** Records that the waypoints from `waypointIndex` on have changed. */
  function markDirty(waypointIndex) {
    firstDirtyIndex = Math.min(firstDirtyIndex, waypointIndex);
  }

  async function writeChunks() {
    const startIndex = firstDirtyIndex;
    // chunkCount never falls, so the chunks past the end of a shortened segment are emptied.
    chunkCount = Math.max(chunkCount, Math.ceil(segment.getWaypointCount() / WAYPOINTS_PER_CHUNK));
    const firstChunkIndex = Math.floor(startIndex / WAYPOINTS_PER_CHUNK);
    if (firstChunkIndex >= chunkCount) return;
    firstDirtyIndex = Infinity;
    try {
      await writeEntries(keyValueStore, range(firstChunkIndex, chunkCount).map(createEntry));
    } catch (error) {
      markDirty(startIndex);
      throw error;
    }
  }

  return { markDirty, writeChunks };
}

function parseChunk(text) {
  const [offsetText, encodedTrack] = text.split(':');
  const clockOffsetMs = v.parse(v.number(), Number(offsetText));
  return { clockOffsetMs, track: decodeTrack(encodedTrack) };
}

/** Returns the stored track of an unfinished route. An unreadable chunk leaves a gap in it. */
export async function readRecordedTrack(keyValueStore, { id: routeId, segments }) {
  const keys = await listKeys(keyValueStore, getTrackPrefix(routeId));
  const entries = [];
  for (const startIndex of range(0, keys.length, CHUNKS_PER_READ)) {
    const batchKeys = keys.slice(startIndex, startIndex + CHUNKS_PER_READ);
    entries.push(...(await readEntries(keyValueStore, batchKeys, parseChunk)).entries);
  }
  const indexedChunks = entries.map(([key, chunk]) => {
    const [segmentIndex, chunkIndex] = key.split(':').slice(3).map(Number);
    return { ...chunk, segmentIndex, chunkIndex };
  });
  const chunks = sortBy(
    indexedChunks.filter(({ segmentIndex }) => segmentIndex < segments.length),
    ['segmentIndex', 'chunkIndex']
  );
  return joinTracks(
    Object.values(groupBy(chunks, (chunk) => chunk.segmentIndex)).flatMap((segmentChunks) => {
      // The offset only falls, so the lowest is the latest estimate.
      const offsetMs = Math.min(...segmentChunks.map((chunk) => chunk.clockOffsetMs));
      return segmentChunks.map((chunk) =>
        shiftTrack(
          chunk.track,
          offsetMs - chunk.clockOffsetMs,
          segments[chunk.segmentIndex].startedAt
        )
      );
    })
  );
}

/** Removes the recording keys of every route for which `isObsolete(routeId)` is true. */
export async function removeRecordings(keyValueStore, isObsolete) {
  const recordingKeys = await listKeys(keyValueStore, KEY_PREFIXES.recording);
  const keys = recordingKeys.filter((key) => isObsolete(key.split(':')[1]));
  if (keys.length > 0) await keyValueStore.multiRemove(keys);
}
