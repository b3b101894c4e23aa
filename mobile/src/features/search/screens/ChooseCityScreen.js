import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useDispatch, useSelector } from 'react-redux';

import { Button, Footer, Header, Screen, Text, useConfirm, useToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useStyles } from '../../../theme';
import { CitySearch } from '../components/CitySearch';
import { selectLocation, setLocation } from '../searchSlice';

export function ChooseCityScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const services = useServices();
  const location = useSelector(selectLocation);
  const [initialLocation] = useState(location);
  const [isLocating, setIsLocating] = useState(false);
  // Above the keyboard, a small phone has room only for the field and its results.
  const isTyping = useKeyboardState(state => state.isVisible);

  // The map also sets the location, when the player returns from the system settings.
  const hasNewLocation = location !== initialLocation;
  useEffect(() => {
    if (hasNewLocation) {
      navigation.goBack();
    }
  }, [hasNewLocation, navigation]);

  function selectCity({ name, position }) {
    dispatch(setLocation({ position, source: 'city', cityName: name }));
  }

  async function readDevicePosition() {
    setIsLocating(true);
    try {
      const position = await services.location.getCurrentPosition();
      dispatch(setLocation({ position, source: 'device' }));
    } catch {
      showToast('We still can’t find you. Check that location services are on.', {
        tone: 'danger',
      });
    } finally {
      setIsLocating(false);
    }
  }

  // iOS reports `blocked` as soon as the player declines, so the settings never open unasked.
  async function offerSettings() {
    const isConfirmed = await confirm({
      title: 'Location is off for Turnout',
      message: 'Allow it in your phone’s settings, or choose a city.',
      icon: 'map-marker-off-outline',
      confirmLabel: 'Open settings',
      cancelLabel: 'Choose a city',
    });
    if (isConfirmed) {
      await services.permissions.openSettings();
    }
  }

  async function turnOnLocation() {
    const status = await services.permissions.requestPermission('location');
    if (status === 'granted') {
      await readDevicePosition();
    } else if (status === 'blocked') {
      await offerSettings();
    }
  }

  return (
    <Screen>
      <Header leading="close" />
      <CitySearch
        autoFocus={false}
        onSelect={selectCity}
        header={
          !isTyping && (
            <View style={styles.introduction}>
              <Text role="heading" variant="headingLarge">
                Where do you play?
              </Text>
              <Text tone="muted">
                We couldn’t find your {initialLocation ? 'exact location' : 'location'}. Choose a
                city and we’ll centre the map there.
              </Text>
            </View>
          )
        }
      />
      {!isTyping && (
        <Footer>
          <Button
            variant="secondary"
            icon="crosshairs-gps"
            label="Turn on location instead"
            loading={isLocating}
            onPress={turnOnLocation}
          />
        </Footer>
      )}
    </Screen>
  );
}

const createStyles = theme => ({
  introduction: { gap: theme.spacing[1] },
});
