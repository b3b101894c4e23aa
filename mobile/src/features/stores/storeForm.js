import findTimeZone from '@photostructure/tz-lookup';
import { object, string } from 'yup';

import { createTextSchema } from '../../utils/textSchema';

export const storeSchema = object({
  name: createTextSchema(80).required('Enter your store’s name.'),
  address: createTextSchema(200).required('Enter the street address.'),
  position: object().required('Drag the pin or tap the map to mark your door.'),
  hours: createTextSchema(200).required('Tell players when they can reach you.'),
  timeZone: string().required('Choose a time zone.'),
  currency: string().required('Choose a currency.'),
});

/** @param {import('../../services/ServicesContext').DeviceService} device */
export function getNewStoreValues(device) {
  return {
    name: '',
    address: '',
    position: null,
    hours: '',
    timeZone: '',
    currency: device.getCurrency(),
  };
}

export function toStoreValues({ name, address, lat, lng, hours, timeZone, currency }) {
  return { name, address, position: { lat, lng }, hours, timeZone, currency };
}

/** @returns {import('../../api/schema').StoreCreate} */
export function toStoreBody({ position, ...values }) {
  return { ...values, lat: position.lat, lng: position.lng };
}

/** Keeps the chosen `timeZone` while the pin stays in one zone, because the lookup can be wrong. */
export function suggestTimeZone({ position, timeZone }, nextPosition) {
  const nextTimeZone = findTimeZone(nextPosition.lat, nextPosition.lng);
  const isSameZone = position !== null && findTimeZone(position.lat, position.lng) === nextTimeZone;
  return isSameZone ? timeZone : nextTimeZone;
}
