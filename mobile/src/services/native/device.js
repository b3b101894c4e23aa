import { getVersion } from 'react-native-device-info';
import { getCurrencies, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';

/** @type {import('../ServicesContext').DeviceService} */
export const device = {
  uses24HourClock,
  getLocale: () => getLocales()[0].languageTag,
  getCurrency: () => getCurrencies()[0],
  getTimeZone,
  getAppVersion: getVersion,
};
