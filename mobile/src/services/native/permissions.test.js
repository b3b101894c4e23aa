import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

test('approximate location counts as granted', async () => {
  checkMultiple.mockResolvedValueOnce({
    [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: 'denied',
    [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
  });

  expect(await permissions.checkPermission('location')).toBe('granted');
});

test.each([
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('the result %s has the status %s', async (result, expectedStatus) => {
  checkMultiple.mockImplementationOnce(async ([permission]) => ({ [permission]: result }));

  expect(await permissions.checkPermission('camera')).toBe(expectedStatus);
});

test('a camera request names the platform’s permission', async () => {
  await permissions.requestPermission('camera');

  expect(requestMultiple).toHaveBeenCalledWith([`${Platform.OS}.permission.CAMERA`]);
});

test('a notification request returns the user’s answer', async () => {
  requestNotifications.mockResolvedValueOnce({ status: 'blocked', settings: {} });

  expect(await permissions.requestPermission('notifications')).toBe('blocked');
});

test('a request waits until the open prompt has closed', async () => {
  let isPromptOpen = true;
  requestMultiple.mockImplementationOnce(async ([permission]) => {
    await new Promise(setImmediate);
    isPromptOpen = false;
    return { [permission]: 'granted' };
  });
  requestNotifications.mockImplementationOnce(async () => ({
    status: isPromptOpen ? 'blocked' : 'granted',
  }));
  permissions.requestPermission('location');

  expect(await permissions.requestPermission('notifications')).toBe('granted');
});

test('after a blocked request, Android’s `denied` check still means blocked', async () => {
  requestMultiple.mockImplementationOnce(async ([permission]) => ({ [permission]: 'blocked' }));
  checkMultiple.mockImplementationOnce(async ([permission]) => ({ [permission]: 'denied' }));
  await permissions.requestPermission('location');

  expect(await permissions.checkPermission('location')).toBe(
    Platform.select({ android: 'blocked', ios: 'denied' }),
  );
});
