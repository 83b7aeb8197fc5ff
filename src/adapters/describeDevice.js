import Constants from 'expo-constants';
import { deviceName, modelName } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { getUtcOffsetMinutes } from '../../core/formats/timeZones.js';

// Date's own offset is not used: Hermes caches it, and keeps it after the zone has changed.
function getTimeZone(time = Date.now()) {
  const { timeZone } = getCalendars()[0];
  return { timeZone, utcOffsetMinutes: getUtcOffsetMinutes(timeZone, time) };
}

/** Returns the `device` adapter. */
export function describeDevice() {
  const [{ measurementSystem, decimalSeparator, languageCode }] = getLocales();
  return {
    // Since iOS 16, deviceName is only "iPhone" or "iPad".
    name: (Platform.OS === 'android' && deviceName) || modelName || 'Phone',
    platform: Platform.OS,
    appVersion: Constants.expoConfig.version,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
    usesMiles: ['us', 'uk'].includes(measurementSystem),
    usesDecimalComma: decimalSeparator === ',',
    languageCode: languageCode ?? 'en',
    getTimeZone,
  };
}
