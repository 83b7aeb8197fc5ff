// Times for files, in the local time of `zone`: any object with utcOffsetMinutes, such as a route.
import { MINUTE_MS } from '../units.js';

/** Returns "2027-01-07 07:42:00". */
export const formatIsoDateTime = (time, zone) =>
  new Date(time + zone.utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, -5).replace('T', ' ');

export const formatIsoDate = (time, zone) => formatIsoDateTime(time, zone).slice(0, -9);
export const formatIsoTime = (time, zone) => formatIsoDateTime(time, zone).slice(-8);
