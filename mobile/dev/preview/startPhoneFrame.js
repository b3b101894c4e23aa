import { useEffect, useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';

import { DeviceControls } from './DeviceControls';

function PhoneFrame() {
  const frameRef = useRef(null);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    const countLaunch = () => setLaunchCount(count => count + 1);
    window.addEventListener('turnout:started', countLaunch);
    return () => window.removeEventListener('turnout:started', countLaunch);
  }, []);

  return (
    <main className="workspace">
      <div className="phone">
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
