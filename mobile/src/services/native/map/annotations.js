import { FillLayer, LineLayer, MarkerView, PointAnnotation, ShapeSource } from '@rnmapbox/maps';
import { useId } from 'react';
import { View } from 'react-native';

import { toCoordinates, toPosition } from './coordinates';
import { useTheme } from '../../../theme';
import { EARTH_RADIUS_KM, toRadians } from '../../../utils/distance';

const ANCHORS = { top: { x: 0.5, y: 0 }, center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
const CIRCLE_POINT_COUNT = 72;

export function Marker({ position, anchor = 'center', isSelected = false, children }) {
  const { scheme } = useTheme();
  return (
    <MarkerView
      // On iOS a marker that outlives a style change stays hidden until the camera moves.
      key={scheme}
      coordinate={toCoordinates(position)}
      anchor={ANCHORS[anchor]}
      isSelected={isSelected}
      allowOverlap
    >
      {children}
    </MarkerView>
  );
}

export function DraggableMarker({ position, onDragEnd, children }) {
  return (
    <PointAnnotation
      id={useId()}
      coordinate={toCoordinates(position)}
      anchor={ANCHORS.bottom}
      draggable
      onDragEnd={feature => onDragEnd(toPosition(feature.geometry.coordinates))}
    >
      <View collapsable={false}>{children}</View>
    </PointAnnotation>
  );
}

function createCirclePolygon(center, radiusKm) {
  const latitudeRadius = radiusKm / (EARTH_RADIUS_KM * toRadians(1));
  const longitudeRadius = latitudeRadius / Math.cos(toRadians(center.lat));
  const points = Array.from({ length: CIRCLE_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_POINT_COUNT;
    return [
      center.lng + longitudeRadius * Math.cos(angle),
      center.lat + latitudeRadius * Math.sin(angle),
    ];
  });
  return { type: 'Polygon', coordinates: [[...points, points[0]]] };
}

export function RadiusCircle({ center, radiusKm }) {
  const color = useTheme().color.map.userLocation;
  const fillStyle = { fillColor: color, fillOpacity: 0.1 };
  const lineStyle = { lineColor: color, lineWidth: 1.5, lineDasharray: [3, 3] };
  return (
    <ShapeSource id="radius" shape={createCirclePolygon(center, radiusKm)}>
      <FillLayer id="radius-fill" style={fillStyle} />
      <LineLayer id="radius-line" style={lineStyle} />
    </ShapeSource>
  );
}
