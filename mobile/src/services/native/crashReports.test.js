import * as Sentry from '@sentry/react-native';

import { createCrashReportService } from './crashReports';
import { ApiError } from '../../api';

const mockEnvelopes = [];

// The real SDK builds each report; only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = {
    send: async envelope => mockEnvelopes.push(envelope),
    flush: async () => true,
  };
  return {
    ...sdk,
    init: jest.fn(options =>
      sdk.init({
        ...options,
        transport: () => transport,
        patchGlobalPromise: false,
        // In development this integration would ask Metro to symbolicate.
        integrations: [...options.integrations, { name: 'DebugSymbolicator' }],
      }),
    ),
  };
});

const EVENT_ID = '0b9f6c1e-58a1-4a44-9d0e-2f6f3c1d7a10';
const PERSONAL_DATA = {
  lat: '41.908812',
  lng: '-87.677634',
  email: 'nova@example.com',
  name: 'NovaFinch',
  token: 'kJ8sPq2LmN4vXz7RtY1wBc5DfG9hA3eU',
};
const { lat, lng, email, name, token } = PERSONAL_DATA;

async function getSentReports() {
  await Sentry.flush();
  return JSON.stringify(mockEnvelopes.splice(0));
}

const startReporting = () => createCrashReportService('https://key@sentry.invalid/1');

beforeEach(() => Sentry.init.mockClear());

test('Sentry is not started without a DSN', () => {
  createCrashReportService(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('a report has no coordinates, email, token or name', async () => {
  const crashReports = startReporting();
  const url = `/events?lat=${lat}&lng=${lng}`;
  Sentry.setUser({ email, username: name });
  Sentry.setExtra('token', token);
  Sentry.setContext('device', { name: `${name}’s iPhone` });
  Sentry.addBreadcrumb({ category: 'xhr', data: { url } });
  Sentry.addBreadcrumb({ category: 'touch', message: `Check in ${name}` });
  crashReports.recordFailedRequest({ method: 'GET', route: url, status: 503 });

  crashReports.captureError(
    new ApiError({
      status: 409,
      message: `${name} is already checked in.`,
      details: PERSONAL_DATA,
    }),
  );

  const reports = await getSentReports();
  expect(reports).toContain('"type":"ApiError"');
  expect(Object.values(PERSONAL_DATA).filter(value => reports.includes(value))).toEqual([]);
});

test('a report lists a failed request by method, route template and status', async () => {
  const crashReports = startReporting();
  crashReports.recordFailedRequest({
    method: 'POST',
    route: `/events/${EVENT_ID}/finalize`,
    status: 409,
  });

  crashReports.captureError(new Error('Finalize failed'));

  expect(await getSentReports()).toContain(
    '{"method":"POST","route":"/events/{id}/finalize","status":409}',
  );
});

test('a report keeps the message of an engine error', async () => {
  startReporting().captureError(new TypeError('undefined is not a function'));

  expect(await getSentReports()).toContain('undefined is not a function');
});

test('the native SDKs record no requests or touches', () => {
  startReporting();

  expect(Sentry.init.mock.lastCall[0]).toMatchObject({
    sendDefaultPii: false,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableUserInteractionBreadcrumbs: false,
  });
});
