import { useEffect, useReducer } from 'react';

const PERMISSION_LABELS = {
  location: 'Location',
  camera: 'Camera',
  notifications: 'Notifications',
};
const STATUS_LABELS = { granted: 'Allowed', denied: 'Not asked', blocked: 'Blocked' };
const REFRESH_INTERVAL_MS = 1000;
const VISIBLE_NOTIFICATION_COUNT = 3;

function NotificationList({ title, notifications, onPress }) {
  return (
    <section>
      <h2>
        {title} ({notifications.length})
      </h2>
      {notifications.slice(0, VISIBLE_NOTIFICATION_COUNT).map(notification => (
        <button
          key={notification.id}
          className="notification"
          onClick={() => onPress(notification.data)}
        >
          <strong>{notification.title}</strong>
          {notification.body ?? notification.text}
        </button>
      ))}
    </section>
  );
}

/** Operates the fake services of the app in `appWindow`. */
export function DeviceControls({ appWindow }) {
  const [, refreshControls] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(refreshControls, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  // The services are absent while the app restarts.
  const controls = appWindow.turnoutServices?.controls;
  if (!controls) {
    return null;
  }

  function restartApp() {
    window.turnoutServiceOptions = { isOnline: controls.isOnline() };
    appWindow.location.reload();
  }

  function handleScan(event) {
    event.preventDefault();
    controls.scanCode(new FormData(event.target).get('code').trim());
  }

  return (
    <div onChange={refreshControls}>
      <section>
        <label>
          Airplane mode
          <input
            type="checkbox"
            checked={!controls.isOnline()}
            onChange={event => controls.setOnline(!event.target.checked)}
          />
        </label>
        {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
          <label key={name}>
            {label}
            <select
              value={controls.getPermission(name)}
              onChange={event => controls.setPermission(name, event.target.value)}
            >
              {Object.entries(STATUS_LABELS).map(([status, statusLabel]) => (
                <option key={status} value={status}>
                  {statusLabel}
                </option>
              ))}
            </select>
          </label>
        ))}
        <button onClick={restartApp}>Restart the app</button>
        <button onClick={controls.runBackgroundFetch}>Run background fetch</button>
      </section>
      <form onSubmit={handleScan}>
        <h2>Camera</h2>
        <input name="code" aria-label="QR code content" placeholder="eventId:token" required />
        <button disabled={!controls.isScannerActive()}>
          {controls.isScannerActive() ? 'Scan this code' : 'Open the scanner first'}
        </button>
      </form>
      <NotificationList
        title="Notifications"
        notifications={controls.getDisplayedNotifications().toReversed()}
        onPress={controls.pressNotification}
      />
      <NotificationList
        title="Scheduled reminders"
        notifications={controls.getScheduledNotifications()}
        onPress={controls.pressNotification}
      />
    </div>
  );
}
