import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { DraggableMarker, Marker, RadiusCircle } from './annotations';
import { MapboxView } from './MapboxView';
import { Text } from '../../../components';
import { useStyles } from '../../../theme';

/**
 * Without `accessToken` the map is a plain background, and the screens around it keep working.
 *
 * @returns {import('../../ServicesContext').MapService}
 */
export function createMapService(accessToken) {
  let setupPromise = null;

  // Runs at the first mount, so that a background task never starts the map's engine.
  function setUpMapbox() {
    setupPromise ??= setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
    return setupPromise;
  }

  function MapView({ style, ...props }) {
    const styles = useStyles(createStyles);
    const [isReady, setIsReady] = useState(false);

    useEffect(() => {
      if (accessToken) {
        setUpMapbox().then(() => setIsReady(true));
      }
    }, []);

    return (
      <View style={[styles.frame, style]}>
        <MapboxView {...props} isReady={isReady} />
        {!accessToken && (
          <Text tone="muted" align="center" style={{ marginBottom: props.attributionOffset }}>
            The map isn’t available.
          </Text>
        )}
      </View>
    );
  }

  return { MapView, Marker, DraggableMarker, RadiusCircle };
}

const createStyles = theme => ({
  frame: { backgroundColor: theme.color.map.land, justifyContent: 'center', overflow: 'hidden' },
});
