import { Linking } from 'react-native';

/** @type {import('../ServicesContext').LinkService} */
export const links = {
  openUrl: url => Linking.openURL(url),
};
