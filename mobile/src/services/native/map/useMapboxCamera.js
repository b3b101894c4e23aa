import { useEffect, useRef, useState } from 'react';

import { toCoordinates, toPosition } from './coordinates';

// The library's `onMapIdle` also waits for tiles, which can take seconds on a slow network.
const IDLE_DELAY_MS = 120;
const NO_ANIMATION = { animationMode: 'none', animationDuration: 0 };

const toCameraStop = ({ center, zoom }) => ({
  centerCoordinate: toCoordinates(center),
  zoomLevel: zoom,
});

/**
 * Returns `moveCamera` and the props of the library's `MapView` and `Camera`.
 *
 * Without an animation, Android applies a stop's centre before its zoom and clamps the latitude to
 * what the previous zoom can show: from the world view, the equator. Each such move therefore sets
 * the zoom first.
 */
export function useMapboxCamera({ initialCamera, onCameraIdle }) {
  const [initialStop, setInitialStop] = useState(() => toCameraStop(initialCamera));
  const mapRef = useRef(null);
  const cameraRef = useRef(null);
  const timeoutRef = useRef(null);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  function replaceTimeout(callback, delayMs) {
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(callback, delayMs);
  }

  function applyStop(stop) {
    cameraRef.current.setCamera({ zoomLevel: stop.zoomLevel, ...NO_ANIMATION });
    cameraRef.current.setCamera({ ...stop, ...NO_ANIMATION });
  }

  function moveCamera(camera, durationMs = 0) {
    const stop = toCameraStop(camera);
    if (cameraRef.current === null) {
      setInitialStop(stop);
    } else if (durationMs === 0) {
      applyStop(stop);
    } else {
      cameraRef.current.setCamera({
        ...stop,
        animationMode: 'easeTo',
        animationDuration: durationMs,
      });
      // iOS drops the animation while another screen covers the map. A camera change cancels this.
      replaceTimeout(() => applyStop(stop), durationMs);
    }
  }

  // Android drops an event within 10 ms of the previous one, so the last event can be outdated.
  function reportCamera() {
    Promise.all([mapRef.current.getCenter(), mapRef.current.getZoom()]).then(
      ([center, zoom]) => onCameraIdle?.({ center: toPosition(center), zoom }),
      () => {
        // Both calls reject when the map unmounts before they complete.
      },
    );
  }

  return {
    moveCamera,
    mapProps: { ref: mapRef, onCameraChanged: () => replaceTimeout(reportCamera, IDLE_DELAY_MS) },
    // The library applies `defaultSettings` first, and then the stop in the other props.
    cameraProps: { ref: cameraRef, defaultSettings: initialStop, ...initialStop, ...NO_ANIMATION },
  };
}
