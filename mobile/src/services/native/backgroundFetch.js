import BackgroundFetch from 'react-native-background-fetch';

const FETCH_OPTIONS = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

// The system throttles an app that does not finish its task, so a failed one finishes too.
async function runTask(task, taskId) {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

/** @type {import('../ServicesContext').BackgroundFetchService} */
export const backgroundFetch = {
  registerTask(task) {
    BackgroundFetch.configure(
      FETCH_OPTIONS,
      taskId => runTask(task, taskId),
      taskId => BackgroundFetch.finish(taskId),
    ).catch(() => {
      // `configure` rejects when the user has turned background refresh off for the app.
    });
  },
};

/** Android runs `task` without the app's components after the user has closed the app. */
export function registerHeadlessTask(task) {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(task, taskId),
  );
}
