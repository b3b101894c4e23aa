import { useEffect, useReducer, useState } from 'react';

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
          {notification.date && <time>Due {new Date(notification.date).toLocaleString()}</time>}
        </button>
      ))}
    </section>
  );
}

function CameraControls({ controls, qrCodes }) {
  const [payload, setPayload] = useState('');
  const payloadProps = { value: payload, onChange: event => setPayload(event.target.value) };

  function handleScan(event) {
    event.preventDefault();
    controls.scanCode(payload.trim());
  }

  return (
    <form onSubmit={handleScan}>
      <h2>Camera</h2>
      <select aria-label="Known QR codes" disabled={qrCodes.length === 0} {...payloadProps}>
        <option value="">Choose a QR code…</option>
        {qrCodes.map(qrCode => (
          <option key={qrCode.payload} value={qrCode.payload}>
            {qrCode.label}
          </option>
        ))}
      </select>
      <input aria-label="QR code content" placeholder="eventId:token" required {...payloadProps} />
      <button disabled={!controls.isScannerActive()}>
        {controls.isScannerActive() ? 'Scan this code' : 'Open the scanner first'}
      </button>
    </form>
  );
}

/** Operates the fake services of the app in `appWindow`. */
export function DeviceControls({ appWindow }) {
  const [, refreshControls] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(refreshControls, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  // The app's globals are absent while it restarts.
  if (!appWindow.listQrCodes) {
    return null;
  }
  const { controls } = appWindow.turnoutServices;

  function restartApp() {
    window.turnoutServiceOptions = { isOnline: controls.isOnline() };
    appWindow.location.reload();
  }

  function changePermission(name, status) {
    controls.setPermission(name, status);
    // On a phone this is a visit to the system settings, followed by a return to the foreground.
    appWindow.document.dispatchEvent(new Event('visibilitychange'));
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
              onChange={event => changePermission(name, event.target.value)}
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
      <CameraControls controls={controls} qrCodes={appWindow.listQrCodes()} />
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
