import { rawTimeZones } from '@vvo/tzdb';
import { data as currencies } from 'currency-codes';

import { joinDetails } from '../../utils/text';

// ISO 4217 lists metals and test codes under pseudo-countries such as "Zz08_gold".
const PSEUDO_COUNTRY = /^zz\d/i;

/** "Buenos Aires" for `America/Argentina/Buenos_Aires`. */
export function formatTimeZone(timeZone) {
  return timeZone.split('/').pop().replaceAll('_', ' ');
}

export const TIME_ZONE_OPTIONS = rawTimeZones.map(zone => ({
  value: zone.name,
  label: formatTimeZone(zone.name),
  subtitle: joinDetails(zone.alternativeName, zone.countryName),
}));

export const CURRENCY_OPTIONS = currencies
  .filter(({ countries }) => !PSEUDO_COUNTRY.test(countries[0]))
  .map(({ code, currency }) => ({ value: code, label: code, subtitle: currency }));
