import { createEmitter } from '../services/createEmitter';
import { SECOND_MS } from '../utils/durations';

const SESSION_ENDED_CLOSE_CODE = 4401;
const MAX_SUBSCRIBED_EVENT_COUNT = 200;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

/** Exponential backoff with jitter, so that a server restart is not met by every phone at once. */
function getReconnectDelay(failureCount) {
  const delayMs = Math.min(SECOND_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}

/**
 * Creates the client of the `/live` WebSocket. Between `openConnection` and `closeConnection` it reconnects by
 * itself, and reports `connection_lost` and then `ready` to the `onMessage` listeners.
 *
 * @param {{ url: string, getToken: () => string | null, onUnauthorized: () => void }} options
 */
export function createLiveSocket({ url, getToken, onUnauthorized }) {
  const messages = createEmitter();
  const subscriptions = new Set();
  let socket = null;
  let isReady = false;
  let failureCount = 0;
  let reconnectTimeoutId;

  function sendSubscriptions() {
    if (isReady) {
      // Past the server's limit, the most recently opened screens keep their updates.
      const requestedIds = [...subscriptions]
        .reverse()
        .flatMap(subscription => subscription.eventIds);
      const eventIds = [...new Set(requestedIds)].slice(0, MAX_SUBSCRIBED_EVENT_COUNT);
      socket.send(JSON.stringify({ type: 'subscribe', eventIds }));
    }
  }

  function handleMessage({ data }) {
    const message = JSON.parse(data);
    if (message.type === 'ready') {
      isReady = true;
      failureCount = 0;
      sendSubscriptions();
    }
    messages.emit(message);
  }

  function handleClose({ code }) {
    closeConnection();
    if (code === SESSION_ENDED_CLOSE_CODE) {
      onUnauthorized();
    } else {
      reconnectTimeoutId = setTimeout(openConnection, getReconnectDelay(failureCount));
      failureCount += 1;
      messages.emit({ type: 'connection_lost' });
    }
  }

  function openConnection() {
    closeConnection();
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', token: getToken() }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  function closeConnection() {
    clearTimeout(reconnectTimeoutId);
    isReady = false;
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    }
  }

  /** Requests `event_changed` messages for `eventIds` until the returned function is called. */
  function subscribeToEvents(eventIds) {
    const subscription = { eventIds };
    subscriptions.add(subscription);
    sendSubscriptions();
    return () => {
      subscriptions.delete(subscription);
      sendSubscriptions();
    };
  }

  return { openConnection, closeConnection, subscribeToEvents, onMessage: messages.subscribe };
}
