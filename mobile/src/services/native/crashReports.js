import * as Sentry from '@sentry/react-native';

const REQUEST_CATEGORY = 'api.request';
// The engine writes these messages from identifiers in the code. Any other message can quote
// user data, so its report keeps only the error's type and stack.
const ENGINE_ERROR_TYPES = ['TypeError', 'ReferenceError'];
const ID_SEGMENT = /[^/]*\d[^/]*/g;

const isRequestBreadcrumb = breadcrumb => breadcrumb.category === REQUEST_CATEGORY;

function removePersonalData({ user, request, extra, message, ...event }) {
  const { name: deviceName, ...deviceContext } = event.contexts?.device ?? {};
  return {
    ...event,
    contexts: { ...event.contexts, device: deviceContext },
    // The native SDKs add breadcrumbs that never pass through `beforeBreadcrumb`.
    breadcrumbs: event.breadcrumbs?.filter(isRequestBreadcrumb),
    exception: event.exception && {
      values: event.exception.values.map(exception =>
        ENGINE_ERROR_TYPES.includes(exception.type)
          ? exception
          : { ...exception, value: '[Filtered]' },
      ),
    },
  };
}

/**
 * Without `dsn` Sentry is not started, and its functions do nothing.
 *
 * @returns {import('../ServicesContext').CrashReportService}
 */
export function createCrashReportService(dsn) {
  if (dsn) {
    // Request URLs carry coordinates, and touch breadcrumbs carry labels with players' names.
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      enableUserInteractionBreadcrumbs: false,
      integrations: [Sentry.breadcrumbsIntegration({ console: false, fetch: false, xhr: false })],
      beforeBreadcrumb: breadcrumb => (isRequestBreadcrumb(breadcrumb) ? breadcrumb : null),
      beforeSend: removePersonalData,
    });
  }

  return {
    captureError(error) {
      Sentry.captureException(error);
    },
    recordFailedRequest({ method, route, status }) {
      const routeTemplate = route.split('?')[0].replace(ID_SEGMENT, '{id}');
      Sentry.addBreadcrumb({
        category: REQUEST_CATEGORY,
        level: 'warning',
        data: { method, route: routeTemplate, status },
      });
    },
  };
}
