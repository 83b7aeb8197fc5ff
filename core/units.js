export const MINUTE_MS = 60000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;
