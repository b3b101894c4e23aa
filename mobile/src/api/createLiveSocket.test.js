import { createLiveSocket } from './createLiveSocket';
import { FakeWebSocket } from '../../testing/FakeWebSocket';

function connectSocket() {
  const onUnauthorized = jest.fn();
  const liveSocket = createLiveSocket({
    url: 'wss://api.turnout.test/live',
    getToken: () => 'token-1',
    onUnauthorized,
  });
  liveSocket.openConnection();
  return { liveSocket, onUnauthorized };
}

function getConnection() {
  return FakeWebSocket.instances.at(-1);
}

function measureReconnectDelay() {
  const closedAt = Date.now();
  getConnection().close(1006);
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  Math.random.mockRestore();
});

test('authenticates with its first message', () => {
  connectSocket();

  getConnection().acceptConnection();

  expect(getConnection().sentMessages[0]).toEqual({ type: 'authenticate', token: 'token-1' });
});

test('keeps an event subscribed while another subscriber needs it', () => {
  const { liveSocket } = connectSocket();
  getConnection().acceptConnection();
  liveSocket.subscribeToEvents(['a']);
  const unsubscribe = liveSocket.subscribeToEvents(['a', 'b']);

  unsubscribe();

  expect(getConnection().sentMessages.at(-1)).toEqual({ type: 'subscribe', eventIds: ['a'] });
});

test('prefers the latest subscription past the limit of 200 events', () => {
  const { liveSocket } = connectSocket();
  getConnection().acceptConnection();
  liveSocket.subscribeToEvents(Array.from({ length: 200 }, (_, index) => `listed-${index}`));

  liveSocket.subscribeToEvents(['opened']);

  const { eventIds } = getConnection().sentMessages.at(-1);
  expect(eventIds).toHaveLength(200);
  expect(eventIds).toContain('opened');
});

test('subscribes again after a reconnect', () => {
  const { liveSocket } = connectSocket();
  liveSocket.subscribeToEvents(['a']);
  measureReconnectDelay();

  getConnection().acceptConnection();

  expect(FakeWebSocket.instances[1].sentMessages).toContainEqual({
    type: 'subscribe',
    eventIds: ['a'],
  });
});

test('doubles the reconnect delay up to a limit', () => {
  connectSocket();

  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('cancels a pending reconnect on closeConnection', () => {
  const { liveSocket } = connectSocket();
  getConnection().close(1006);

  liveSocket.closeConnection();
  jest.runAllTimers();

  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('reports a revoked session instead of reconnecting', () => {
  const { onUnauthorized } = connectSocket();

  getConnection().close(4401);
  jest.runAllTimers();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(FakeWebSocket.instances).toHaveLength(1);
});
