// Constants that the app and the syncRoutes function agree on. docs/sync.md has the rules.

import { truncateText } from '../text/plainText.js';

/** Incremented whenever a record, track, request or response changes shape. */
export const PROTOCOL_VERSION = 2;
export const MAX_PUSH_RECORD_COUNT = 50;
export const MAX_REQUEST_TRACK_COUNT = 2 * MAX_PUSH_RECORD_COUNT;
/** The JSON of one record, in UTF-8. */
export const MAX_RECORD_BYTES = 4000000;
/** The deflated records and the encoded tracks of one account. */
export const MAX_ACCOUNT_BYTES = 1e9;
export const MAX_DEVICE_NAME_LENGTH = 100;

/** Returns the name of `device` as records and device documents carry it. */
export const getDeviceName = (device) => truncateText(device.name, MAX_DEVICE_NAME_LENGTH);
