import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { createRoot } from 'react-dom/client';

import { DeviceControls } from './DeviceControls';

// The phone's height with its bezel and the workspace's padding.
const FULL_SIZE_WINDOW_HEIGHT = 892;

function subscribeToResize(listener) {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

/** Shrinks the phone in a short window, so that its tab bar stays in view. */
function getPhoneScale() {
  return Math.min(1, window.innerHeight / FULL_SIZE_WINDOW_HEIGHT);
}

function PhoneFrame() {
  const scale = useSyncExternalStore(subscribeToResize, getPhoneScale);
  const frameRef = useRef(null);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    const countLaunch = () => setLaunchCount(count => count + 1);
    window.addEventListener('turnout:started', countLaunch);
    return () => window.removeEventListener('turnout:started', countLaunch);
  }, []);

  return (
    <main className="workspace">
      <div className="phone" style={{ transform: `scale(${scale})` }}>
        <iframe ref={frameRef} title="Turnout" src={window.location.href} />
      </div>
      <aside className="controls">
        <h1>Device controls</h1>
        {launchCount > 0 && (
          <DeviceControls key={launchCount} appWindow={frameRef.current.contentWindow} />
        )}
      </aside>
    </main>
  );
}

export function startPhoneFrame() {
  createRoot(document.getElementById('root')).render(<PhoneFrame />);
}
