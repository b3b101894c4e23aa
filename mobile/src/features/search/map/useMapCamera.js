import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { fitPositions, focusPosition, getCircleCorners, getScreenDistance } from './camera';

const WORLD_CAMERA = { center: { lat: 20, lng: -40 }, zoom: 1 };
const CITY_ZOOM = 12;
// Fewer stores are framed when that keeps the streets readable.
const FRAMED_STORE_COUNTS = [6, 4, 2];
const MIN_PREFERRED_ZOOM = 11;
const PIN_HEIGHT = 44;
const ATTRIBUTION_HEIGHT = 24;
const PIN_PADDING = 32;
const CIRCLE_PADDING = 24;
const MOVE_DURATION_MS = 400;
const MIN_PAN_DISTANCE = 100;

/** Frames the nearest stores, or the search radius when it has none. */
function frameResults({ center, radiusKm, stores, isEmpty }, viewport) {
  if (center === null) {
    return WORLD_CAMERA;
  }
  if (stores.length === 0) {
    return isEmpty
      ? fitPositions(getCircleCorners(center, radiusKm), viewport, CIRCLE_PADDING)
      : focusPosition(center, CITY_ZOOM, viewport);
  }
  // A pin is drawn above its position, and the attribution sits at the bottom.
  const pinViewport = {
    ...viewport,
    topInset: viewport.topInset + PIN_HEIGHT / 2,
    bottomInset: viewport.bottomInset + ATTRIBUTION_HEIGHT / 2,
  };
  const cameras = FRAMED_STORE_COUNTS.map(storeCount =>
    fitPositions([center, ...stores.slice(0, storeCount)], pinViewport, PIN_PADDING),
  );
  return cameras.find(camera => camera.zoom >= MIN_PREFERRED_ZOOM) ?? cameras[0];
}

/**
 * Tracks the map's camera, and moves it to frame `results` when they change while `shouldFrame`
 * is true. `hasPannedAway` compares the camera with the last framing or `markSearched` call.
 */
export function useMapCamera({ results, viewport, shouldFrame }) {
  const mapRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const framingCamera = frameResults(results, viewport);
  const [camera, setCamera] = useState(framingCamera);
  const [searchedCenter, setSearchedCenter] = useState(framingCamera.center);

  const moveCamera = useCallback(
    nextCamera => {
      // Mounts the destination's markers while the map is still moving.
      setCamera(nextCamera);
      mapRef.current?.moveCamera(nextCamera, isMotionReduced ? 0 : MOVE_DURATION_MS);
    },
    [isMotionReduced],
  );

  function resetCamera() {
    setSearchedCenter(framingCamera.center);
    moveCamera(framingCamera);
  }

  const handleFramingChange = useEffectEvent(() => {
    if (shouldFrame) {
      resetCamera();
    }
  });
  const { center, zoom } = framingCamera;
  useEffect(() => handleFramingChange(), [center.lat, center.lng, zoom]);

  return {
    mapRef,
    camera,
    hasPannedAway: getScreenDistance(searchedCenter, camera.center, camera.zoom) > MIN_PAN_DISTANCE,
    onCameraIdle: setCamera,
    markSearched: () => setSearchedCenter(camera.center),
    moveCamera,
    resetCamera,
  };
}
