import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';

import { Field, IconButton, IconLabel, Sheet, StorePin, useToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useStyles, useTheme } from '../../../theme';
import { CitySearch } from '../../search/components/CitySearch';
import { useLocationLookup } from '../../search/useLocationLookup';

const WORLD_CAMERA = { center: { lat: 35, lng: -40 }, zoom: 1 };
const CITY_ZOOM = 12;
const STREET_ZOOM = 15;
const MAP_ASPECT_RATIO = 1.45;
// At a larger scale the instruction covers the pin.
const MAX_INSTRUCTION_FONT_SCALE = 1.1;

/** A map with a draggable pin. `value` is null until the organizer has placed the pin. */
export function PositionField({ value, error, onChange }) {
  const { color } = useTheme();
  const styles = useStyles(createStyles);
  const { MapView, DraggableMarker } = useServices().map;
  const findLocation = useLocationLookup();
  const showToast = useToast();
  const mapRef = useRef(null);
  const [estimatedPosition, setEstimatedPosition] = useState(null);
  const [isCitySearchVisible, setIsCitySearchVisible] = useState(false);
  const pinPosition = value ?? estimatedPosition;

  function showArea(center, zoom) {
    setEstimatedPosition(center);
    mapRef.current?.moveCamera({ center, zoom });
  }

  async function movePinToDevice() {
    const location = await findLocation({ shouldPrompt: true });
    if (location?.source === 'device') {
      showArea(location.position, STREET_ZOOM);
      onChange(location.position);
    } else {
      showToast('Your location isn’t available. Search for your city instead.', {
        tone: 'default',
      });
    }
  }

  function showCity(city) {
    setIsCitySearchVisible(false);
    showArea(city.position, CITY_ZOOM);
  }

  const showInitialArea = useEffectEvent(async () => {
    const location = value ? null : await findLocation({ shouldPrompt: false });
    if (location) {
      showArea(location.position, location.source === 'device' ? STREET_ZOOM : CITY_ZOOM);
    }
  });
  useEffect(() => {
    showInitialArea();
  }, []);

  return (
    <Field label="Map position" error={error}>
      <View style={[styles.frame, Boolean(error) && styles.invalidFrame]}>
        <MapView
          ref={mapRef}
          initialCamera={value ? { center: value, zoom: STREET_ZOOM } : WORLD_CAMERA}
          onPress={onChange}
          style={styles.map}
        >
          {pinPosition && (
            <DraggableMarker position={pinPosition} onDragEnd={onChange}>
              <StorePin />
            </DraggableMarker>
          )}
        </MapView>
        <IconLabel
          icon={pinPosition ? 'cursor-move' : 'magnify'}
          label={pinPosition ? 'Tap your door or drag the pin' : 'Find your city to place the pin'}
          variant="label"
          maxFontSizeMultiplier={MAX_INSTRUCTION_FONT_SCALE}
          color={color.fg.inverse}
          style={styles.instruction}
        />
        <View style={styles.controls}>
          <IconButton
            variant="floating"
            icon="magnify"
            label="Find your city"
            onPress={() => setIsCitySearchVisible(true)}
          />
          <IconButton
            variant="floating"
            icon="crosshairs-gps"
            label="Put the pin at my location"
            onPress={movePinToDevice}
          />
        </View>
      </View>
      <Sheet
        fullHeight
        visible={isCitySearchVisible}
        title="Find your city"
        onClose={() => setIsCitySearchVisible(false)}
      >
        <CitySearch onSelect={showCity} />
      </Sheet>
    </Field>
  );
}

const createStyles = theme => ({
  frame: {
    aspectRatio: MAP_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.color.stroke.strong,
    backgroundColor: theme.color.map.land,
  },
  invalidFrame: { borderColor: theme.color.danger.text },
  map: { flex: 1 },
  instruction: {
    position: 'absolute',
    top: theme.spacing[3],
    maxWidth: '90%',
    alignSelf: 'center',
    paddingHorizontal: theme.spacing[3],
    paddingVertical: theme.spacing[1.5],
    borderRadius: theme.radius.card,
    backgroundColor: theme.color.fg.default,
    pointerEvents: 'none',
  },
  controls: {
    position: 'absolute',
    right: theme.spacing[3],
    bottom: theme.spacing[3],
    gap: theme.spacing[2],
  },
});
