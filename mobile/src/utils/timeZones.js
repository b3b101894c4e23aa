// Hermes has no time zone data of its own. It throws a RangeError for a name that the phone's
// system does not have, which @date-fns/tz turns into an invalid date.

/** Names that are newer than Android 7, each with an older name that has the same rules today. */
export const EQUIVALENT_TIME_ZONES = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'Etc/GMT+3',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'Etc/GMT+3',
  'Asia/Atyrau': 'Asia/Aqtau',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Europe/Samara',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

const zoneNameFormats = new Map();

function createZoneNameFormat(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'short' });
  } catch {
    return null;
  }
}

/** Returns null when the phone does not have `timeZone`. */
function getZoneNameFormat(timeZone) {
  if (!zoneNameFormats.has(timeZone)) {
    zoneNameFormats.set(timeZone, createZoneNameFormat(timeZone));
  }
  return zoneNameFormats.get(timeZone);
}

/** Returns the phone's name for `timeZone`, or undefined, which selects the phone's own zone. */
export function resolveTimeZone(timeZone) {
  return [timeZone, EQUIVALENT_TIME_ZONES[timeZone]].find(name => name && getZoneNameFormat(name));
}

/**
 * Returns a short zone name such as "CST" or "GMT+9". `tzName` of @date-fns/tz
 * is avoided: it assumes a field order that Hermes on Android does not keep.
 */
export function getTimeZoneName(instant, timeZone) {
  const dateText = getZoneNameFormat(resolveTimeZone(timeZone)).format(new Date(instant));
  return dateText.split(/\s/).pop();
}
