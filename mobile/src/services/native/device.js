import { Appearance } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { getCurrencies, uses24HourClock } from 'react-native-localize';

/** @type {import('../ServicesContext').DeviceService} */
export const device = {
  uses24HourClock,
  getCurrency: () => getCurrencies()[0],
  getAppVersion: getVersion,
  setAppearance: appearance =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
