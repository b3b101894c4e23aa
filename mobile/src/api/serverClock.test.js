import { getServerNow, recordServerTime, restoreServerClock } from './serverClock';
import { createFakeServices } from '../../dev/fakes/createFakeServices';

const DEVICE_TIME = Date.parse('2027-01-15T12:00:00Z');

let storage;

beforeEach(async () => {
  jest.useFakeTimers({ now: DEVICE_TIME });
  storage = createFakeServices().storage;
  await restoreServerClock(storage);
});

afterEach(() => jest.useRealTimers());

test('corrects a device clock that is ten minutes behind', () => {
  recordServerTime('2027-01-15T12:10:00Z', DEVICE_TIME);

  expect(getServerNow()).toBe(Date.parse('2027-01-15T12:10:00Z'));
});

test('restores the offset at the next launch', async () => {
  recordServerTime('2027-01-15T12:10:00Z', DEVICE_TIME);
  jest.resetModules();
  const restartedClock = require('./serverClock');

  await restartedClock.restoreServerClock(storage);

  expect(restartedClock.getServerNow()).toBe(Date.parse('2027-01-15T12:10:00Z'));
});

test('ignores a difference that a slow round trip explains', () => {
  recordServerTime('2027-01-15T11:59:52Z', DEVICE_TIME - 9000);

  expect(getServerNow()).toBe(DEVICE_TIME);
});

test('ignores a response without the header', () => {
  recordServerTime(undefined, DEVICE_TIME);

  expect(getServerNow()).toBe(DEVICE_TIME);
});
