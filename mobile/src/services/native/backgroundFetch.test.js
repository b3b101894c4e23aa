import BackgroundFetch from 'react-native-background-fetch';

import { backgroundFetch, registerHeadlessTask } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('the task is configured to run after the app is closed and after a reboot', () => {
  backgroundFetch.registerTask(jest.fn());

  expect(BackgroundFetch.configure.mock.lastCall[0]).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('a task that fails is still finished', async () => {
  backgroundFetch.registerTask(() => Promise.reject(new Error('offline')));
  const [, handleEvent] = BackgroundFetch.configure.mock.lastCall;

  await expect(handleEvent('task-1')).rejects.toThrow('offline');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test.each([
  [false, 1],
  [true, 0],
])(
  'a headless event with timeout=%s runs the task %i times and finishes',
  async (timeout, runCount) => {
    const task = jest.fn();
    registerHeadlessTask(task);

    await BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({ taskId: 'task-1', timeout });

    expect(task).toHaveBeenCalledTimes(runCount);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  },
);
