import * as Mapbox from '@rnmapbox/maps';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';

import { createMapService } from './createMapService';
import { ThemeProvider, themes } from '../../../theme';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(async token => token),
  setTelemetryEnabled: jest.fn(),
  MapView: jest.fn(({ children }) => children),
  MarkerView: jest.fn(() => null),
  PointAnnotation: jest.fn(() => null),
  Camera: jest.fn(({ ref }) => {
    ref.current = { setCamera: mockSetCamera };
    return null;
  }),
}));

const CHICAGO = { lat: 41.9, lng: -87.7 };
const getLastProps = Component => Component.mock.lastCall[0];

async function renderMap({ accessToken = 'pk.test', renderMarkers = () => null, ...props } = {}) {
  const map = createMapService(accessToken);
  render(
    <ThemeProvider appearance="dark">
      <map.MapView initialCamera={{ center: CHICAGO, zoom: 12 }} {...props}>
        {renderMarkers(map)}
      </map.MapView>
    </ThemeProvider>,
  );
  await act(async () => {});
}

beforeEach(() => jest.clearAllMocks());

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

test('a movement is reported once, at its end', async () => {
  const onCameraIdle = jest.fn();
  await renderMap({ onCameraIdle });

  for (const zoom of [12.5, 13]) {
    getLastProps(Mapbox.MapView).onCameraChanged({ properties: { center: [-87.7, 41.9], zoom } });
  }

  await waitFor(() => expect(onCameraIdle.mock.calls).toEqual([[{ center: CHICAGO, zoom: 13 }]]));
});
