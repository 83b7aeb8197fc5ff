import { isEqual, isPlainObject, omitBy, pickBy } from 'es-toolkit';
import * as v from 'valibot';

import { readJsonValue, writeJsonValue } from './entries.js';
import { STORAGE_KEYS } from './storageKeys.js';
import { RESOLUTIONS } from '../../core/route/routeFields.js';

// These follow from the sign-in, or record what this device's user was asked.
const DEVICE_SETTING_NAMES = [
  'cloudSync',
  'safetyAccepted',
  'optionalAccessRequested',
  'lockScreenAccessRequested',
];

// While these are true, positions are sent to the server.
const POSITION_SETTING_NAMES = ['snapEnabled', 'lookupEnabled'];

const createFlagSchema = (defaultValue) => v.fallback(v.boolean(), defaultValue);

const importLabelSchema = v.object({
  key: v.string(),
  meaning: v.picklist(['STOP', 'NAME', 'NOTE', 'NOT_STOP']),
  isOnlyAtStops: v.optional(v.boolean()),
  isChosen: v.optional(v.boolean()),
});

const createSettingsSchema = ({ usesMiles, usesDecimalComma = false }) =>
  v.looseObject({
    defaultResolution: v.fallback(v.picklist(RESOLUTIONS), 'MEDIUM'),
    units: v.fallback(v.picklist(['KM', 'MI']), usesMiles ? 'MI' : 'KM'),
    snapEnabled: createFlagSchema(true),
    lookupEnabled: createFlagSchema(true),
    cloudSync: createFlagSchema(false),
    importLabels: v.fallback(v.optional(v.array(importLabelSchema)), undefined),
    safetyAccepted: createFlagSchema(false),
    usesDecimalComma: createFlagSchema(usesDecimalComma),
    optionalAccessRequested: createFlagSchema(false),
    lockScreenAccessRequested: createFlagSchema(false),
    countsPassengers: createFlagSchema(false),
  });

/** Returns the settings. Each one that is absent or invalid has its default for `device`. */
export async function readSettings(keyValueStore, device) {
  const storedValue = await readJsonValue(keyValueStore, STORAGE_KEYS.settings);
  return v.parse(createSettingsSchema(device), isPlainObject(storedValue) ? storedValue : {});
}

/** Returns the valid settings in `values` that a backup carries to another device. */
export function selectPortableSettings(values, device) {
  const { entries } = v.omit(createSettingsSchema(device), DEVICE_SETTING_NAMES);
  const isValid = (value, name) =>
    Object.hasOwn(entries, name) && isEqual(v.parse(entries[name], value), value);
  return pickBy(values, isValid);
}

/** Returns the settings to apply from a backup's `values`. None turns on the sending of positions. */
export const selectRestoredSettings = (values, device) =>
  omitBy(
    selectPortableSettings(values, device),
    (value, name) => value && POSITION_SETTING_NAMES.includes(name)
  );

export const writeSettings = (keyValueStore, settings) =>
  writeJsonValue(keyValueStore, STORAGE_KEYS.settings, settings);
