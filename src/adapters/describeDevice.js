import Constants from 'expo-constants';
import { deviceName, modelName } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

/** Returns the `device` adapter. */
export function describeDevice() {
  return {
    // Since iOS 16, deviceName is only "iPhone" or "iPad".
    name: (Platform.OS === 'android' && deviceName) || modelName || 'Phone',
    platform: Platform.OS,
    appVersion: Constants.expoConfig.version,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
    usesMiles: ['us', 'uk'].includes(getLocales()[0].measurementSystem),
    getTimeZone: (time = Date.now()) => ({
      timeZone: getCalendars()[0].timeZone,
      // Subtracted from 0, because negation would give -0 in UTC.
      utcOffsetMinutes: 0 - new Date(time).getTimezoneOffset(),
    }),
  };
}
