import * as Mapbox from '@rnmapbox/maps';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';

import { createMapService } from './createMapService';
import { ThemeProvider, themes } from '../../../theme';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(async token => token),
  setTelemetryEnabled: jest.fn(),
  MapView: jest.fn(({ ref, children }) => {
    ref.current = { getCenter: async () => [-87.7, 41.9], getZoom: async () => 13 };
    return children;
  }),
  MarkerView: jest.fn(({ children }) => children),
  PointAnnotation: jest.fn(() => null),
  Camera: jest.fn(({ ref }) => {
    ref.current = { setCamera: mockSetCamera };
    return null;
  }),
}));

const CHICAGO = { lat: 41.9, lng: -87.7 };
const getLastProps = Component => Component.mock.lastCall[0];

async function renderMap({ accessToken = 'pk.test', ...initialProps } = {}) {
  const map = createMapService(accessToken);
  const createElement = ({ appearance = 'dark', renderMarkers = () => null, ...props }) => (
    <ThemeProvider appearance={appearance}>
      <map.MapView initialCamera={{ center: CHICAGO, zoom: 12 }} {...props}>
        {renderMarkers(map)}
      </map.MapView>
    </ThemeProvider>
  );
  render(createElement(initialProps));
  await act(async () => {});
  return { updateProps: props => screen.rerender(createElement({ ...initialProps, ...props })) };
}

function createMarkerRenderer(labels) {
  return ({ Marker }) =>
    labels.map(label => (
      <Marker key={label} position={CHICAGO}>
        <Text>{label}</Text>
      </Marker>
    ));
}

function emitCameraChange(zoom) {
  getLastProps(Mapbox.MapView).onCameraChanged({ properties: { center: [-87.7, 41.9], zoom } });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('without a token Mapbox is never mounted', async () => {
  await renderMap({ accessToken: '' });

  expect(Mapbox.MapView).not.toHaveBeenCalled();
  expect(screen.getByText('The map isn’t available.')).toBeOnTheScreen();
});

test('telemetry is turned off', async () => {
  await renderMap();

  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('the style is inline, with a background that draws offline', async () => {
  await renderMap();

  expect(JSON.parse(getLastProps(Mapbox.MapView).styleJSON).layers[0]).toMatchObject({
    type: 'background',
    paint: { 'background-color': themes.dark.color.map.land },
  });
});

test('the logo and attribution stay above the sheet', async () => {
  await renderMap({ attributionOffset: 300 });

  const { logoPosition, attributionPosition } = getLastProps(Mapbox.MapView);
  expect(Math.min(logoPosition.bottom, attributionPosition.bottom)).toBeGreaterThan(300);
});

test('a marker’s coordinate has the longitude first', async () => {
  await renderMap({ renderMarkers: ({ Marker }) => <Marker position={CHICAGO} /> });

  expect(getLastProps(Mapbox.MarkerView).coordinate).toEqual([-87.7, 41.9]);
});

test('markers keep their order when the screen reorders them', async () => {
  const { updateProps } = await renderMap({ renderMarkers: createMarkerRenderer(['A', 'B']) });

  updateProps({ renderMarkers: createMarkerRenderer(['B', 'A']) });

  expect(screen.root).toHaveTextContent('AB');
});

test('a theme change remounts the markers', async () => {
  const { updateProps } = await renderMap({ renderMarkers: createMarkerRenderer(['A']) });
  const previousMarker = screen.getByText('A');

  updateProps({ appearance: 'light' });

  expect(previousMarker).not.toBeOnTheScreen();
});

test('a pin dragged past the antimeridian reports a wrapped position', async () => {
  const onDragEnd = jest.fn();
  await renderMap({
    renderMarkers: ({ DraggableMarker }) => (
      <DraggableMarker position={CHICAGO} onDragEnd={onDragEnd} />
    ),
  });

  getLastProps(Mapbox.PointAnnotation).onDragEnd({ geometry: { coordinates: [181, -16] } });

  expect(onDragEnd).toHaveBeenCalledWith({ lat: -16, lng: -179 });
});

test('moveCamera animates the library’s camera', async () => {
  const ref = createRef();
  await renderMap({ ref });

  ref.current.moveCamera({ center: CHICAGO, zoom: 14 }, 400);

  expect(mockSetCamera).toHaveBeenCalledWith({
    centerCoordinate: [-87.7, 41.9],
    zoomLevel: 14,
    animationDuration: 400,
    animationMode: 'easeTo',
  });
});

test('the initial camera is applied again after the default settings', async () => {
  await renderMap();

  const expectedStop = { centerCoordinate: [-87.7, 41.9], zoomLevel: 12 };
  expect(getLastProps(Mapbox.Camera)).toMatchObject({
    defaultSettings: expectedStop,
    ...expectedStop,
    animationMode: 'none',
  });
});

test('a move without animation sets the zoom before the centre', async () => {
  const ref = createRef();
  await renderMap({ ref });

  ref.current.moveCamera({ center: CHICAGO, zoom: 14 });

  expect(mockSetCamera.mock.calls.map(([stop]) => [stop.zoomLevel, stop.centerCoordinate])).toEqual(
    [
      [14, undefined],
      [14, [-87.7, 41.9]],
    ],
  );
});

test('an animation that never starts is replaced by a move without animation', async () => {
  const ref = createRef();
  await renderMap({ ref });

  ref.current.moveCamera({ center: CHICAGO, zoom: 14 }, 400);
  await jest.runAllTimersAsync();

  expect(mockSetCamera.mock.lastCall[0]).toMatchObject({
    centerCoordinate: [-87.7, 41.9],
    animationMode: 'none',
  });
});

test('an animation that starts is not repeated', async () => {
  const ref = createRef();
  await renderMap({ ref });

  ref.current.moveCamera({ center: CHICAGO, zoom: 14 }, 400);
  emitCameraChange(12.1);
  await jest.runAllTimersAsync();

  expect(mockSetCamera).toHaveBeenCalledTimes(1);
});

test('a movement is reported once, with the camera that the map has at its end', async () => {
  const onCameraIdle = jest.fn();
  await renderMap({ onCameraIdle });

  emitCameraChange(12.5);
  emitCameraChange(12.9);
  await jest.runAllTimersAsync();

  expect(onCameraIdle.mock.calls).toEqual([[{ center: CHICAGO, zoom: 13 }]]);
});
