export const MAX_WAYPOINT_COUNT = 100000;
export const MAX_STOP_COUNT = 400;
export const MAX_ROUTE_NAME_LENGTH = 80;
export const MAX_STOP_NAME_LENGTH = 100;
export const MAX_NOTES_LENGTH = 500;
export const MAX_PASSENGER_COUNT = 999;
export const MAX_ROAD_TILE_COUNT = 2000;
export const MAX_IMPORT_BYTES = 25 * 1024 * 1024;
export const MAX_REQUEST_BYTES = 8 * 1024 * 1024;
// An ISO 8601 year has four digits.
export const MAX_TIME = Date.UTC(10000, 0);
