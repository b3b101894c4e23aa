import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { Text, View } from 'react-native';

import './leafletOverrides.css';
import { addStreetLayer } from './addStreetLayer';
import { createEmitter } from '../../../src/services/createEmitter';
import { useStyles, useTheme } from '../../../src/theme';

// Leaflet counts 256-pixel tiles and the map service counts 512-point tiles.
const ZOOM_OFFSET = 1;

const MapContext = createContext(null);

const toPosition = ({ lat, lng }) => ({ lat, lng });

function moveCamera(map, { center, zoom }, durationMs = 0) {
  map.setView(center ?? map.getCenter(), zoom === undefined ? map.getZoom() : zoom + ZOOM_OFFSET, {
    animate: durationMs > 0,
    duration: durationMs / 1000,
  });
}

function LeafletMarker({ position, anchor = 'center', isSelected = false, onDragEnd, children }) {
  const map = useContext(MapContext);
  const styles = useStyles(createStyles);
  const [element] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    L.marker(position, {
      icon: L.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      draggable: Boolean(onDragEnd),
      keyboard: false,
    }),
  );
  const handleDragEnd = useEffectEvent(() => onDragEnd(toPosition(marker.getLatLng().wrap())));

  useEffect(() => {
    marker.addTo(map).on('dragend', () => handleDragEnd());
    return () => {
      marker.off('dragend').remove();
    };
  }, [map, marker]);
  useEffect(() => {
    marker.setLatLng([position.lat, position.lng]);
    marker.getElement().classList.toggle('selected', isSelected);
  }, [isSelected, marker, position.lat, position.lng]);

  return createPortal(<View style={[styles.marker, styles[anchor]]}>{children}</View>, element);
}

function RadiusCircle({ center, radiusKm }) {
  const map = useContext(MapContext);
  const color = useTheme().color.map.userLocation;
  useEffect(() => {
    const circle = L.circle([center.lat, center.lng], {
      radius: radiusKm * 1000,
      pane: 'shadowPane',
      color,
      weight: 1.5,
      dashArray: '5 5',
      fillOpacity: 0.1,
      interactive: false,
    }).addTo(map);
    return () => {
      circle.remove();
    };
  }, [center.lat, center.lng, color, map, radiusKm]);
  return null;
}

/** The map service on Leaflet, with sample tiles of Chicago and no network. */
export function createLeafletMap({ hasStreets }) {
  const movements = createEmitter();
  const presses = createEmitter();
  const drags = createEmitter();

  function MapView({
    ref,
    initialCamera,
    onCameraIdle,
    onPress,
    attributionOffset = 0,
    isInteractive = true,
    style,
    children,
  }) {
    const theme = useTheme();
    const styles = useStyles(createStyles);
    const containerRef = useRef(null);
    const mapRef = useRef(null);
    const [map, setMap] = useState(null);

    const handlePress = useEffectEvent(position => onPress?.(position));
    const handleMoveEnd = useEffectEvent(({ target }) =>
      onCameraIdle?.({
        center: toPosition(target.getCenter().wrap()),
        zoom: target.getZoom() - ZOOM_OFFSET,
      }),
    );
    const applyInitialCamera = useEffectEvent(newMap => moveCamera(newMap, initialCamera));

    useLayoutEffect(() => {
      const newMap = L.map(containerRef.current, {
        attributionControl: false,
        fadeAnimation: false,
        keyboard: false,
        zoomControl: false,
        zoomAnimation: false,
        zoomSnap: 0,
        minZoom: 2,
        maxZoom: 20,
      });
      applyInitialCamera(newMap);
      newMap.on('moveend', event => handleMoveEnd(event));
      newMap.on('click', event => handlePress(toPosition(event.latlng.wrap())));
      // A screen under another one has no size, which would move the camera.
      const observer = new window.ResizeObserver(([{ contentRect }]) => {
        if (contentRect.width > 0) {
          newMap.invalidateSize();
        }
      });
      observer.observe(containerRef.current);
      const subscriptions = [
        movements.subscribe(camera => moveCamera(newMap, camera)),
        presses.subscribe(position => handlePress(position)),
      ];
      mapRef.current = newMap;
      setMap(newMap);
      return () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        observer.disconnect();
        newMap.remove();
      };
    }, []);
    useEffect(() => (map && hasStreets ? addStreetLayer(map, theme) : undefined), [map, theme]);
    useImperativeHandle(
      ref,
      () => ({
        moveCamera: (camera, durationMs) => moveCamera(mapRef.current, camera, durationMs),
      }),
      [],
    );

    return (
      <View testID="map" style={[styles.frame, !isInteractive && styles.inert, style]}>
        <div ref={containerRef} style={CONTAINER_STYLE} />
        {map && <MapContext value={map}>{children}</MapContext>}
        <Text style={[styles.attribution, { marginBottom: attributionOffset }]}>
          © Mapbox © OpenStreetMap
        </Text>
      </View>
    );
  }

  function DraggableMarker(props) {
    useEffect(() => drags.subscribe(props.onDragEnd), [props.onDragEnd]);
    return <LeafletMarker anchor="bottom" {...props} />;
  }

  return {
    service: { MapView, Marker: LeafletMarker, DraggableMarker, RadiusCircle },
    controls: { moveMap: movements.emit, pressMap: presses.emit, dragMarker: drags.emit },
  };
}

const CONTAINER_STYLE = { position: 'absolute', inset: 0, zIndex: 0, background: 'none' };

const createStyles = theme => ({
  frame: { backgroundColor: theme.color.map.land, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  marker: { position: 'absolute', width: 'max-content', pointerEvents: 'box-none' },
  top: { transform: 'translate(-50%, 0)' },
  center: { transform: 'translate(-50%, -50%)' },
  bottom: { transform: 'translate(-50%, -100%)' },
  attribution: {
    ...theme.typography.caption,
    color: theme.color.map.label,
    position: 'absolute',
    bottom: theme.spacing[2],
    left: theme.spacing[3],
    paddingHorizontal: theme.spacing[1],
    borderRadius: theme.radius.tag,
    backgroundColor: theme.color.map.land,
  },
});
