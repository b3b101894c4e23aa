import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import {
  EmptyState,
  Header,
  IconButton,
  QueryView,
  Screen,
  ScreenScrollView,
} from '../../../components';
import { useIsForeground } from '../../../runtime/useIsForeground';
import { useServices } from '../../../services/ServicesContext';
import { usePermission } from '../../../services/usePermission';
import { ThemeProvider } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { Viewfinder, ViewfinderSkeleton } from '../components/Viewfinder';
import { countAttendance } from '../registrationList';
import { useManagedEvent } from '../useManagedEvent';

/** Asks for the camera on mount. Returns the status, or null until the user has answered. */
function useCameraPermission() {
  const { status, requestPermission } = usePermission('camera');
  const [isAnswered, setIsAnswered] = useState(false);

  useEffect(() => {
    requestPermission().finally(() => setIsAnswered(true));
  }, [requestPermission]);

  return isAnswered ? status : null;
}

function describeAttendance(registrations) {
  const { checkedInCount, seatedCount } = countAttendance(registrations);
  return `${checkedInCount} of ${seatedCount} in`;
}

export function ScannerScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event, registrations, query } = useManagedEvent(eventId);
  const { permissions } = useServices();
  const status = useCameraPermission();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  function openNameSearch() {
    navigation.popTo('EventManagement', { eventId, shouldFocusSearch: true });
  }

  function renderCameraProblem(props) {
    return (
      <ScreenScrollView>
        <EmptyState
          plain
          icon="camera-off-outline"
          actionLabel="Check in by name"
          actionIcon="account-search-outline"
          onAction={openNameSearch}
          {...props}
        />
      </ScreenScrollView>
    );
  }

  function renderContent() {
    if (status === null) {
      return <ViewfinderSkeleton />;
    }
    if (status !== 'granted') {
      return renderCameraProblem({
        title: 'Camera access is off',
        message:
          'Allow the camera in your phone’s settings to scan passes, or check players in by name.',
        secondaryLabel: 'Open settings',
        onSecondaryAction: () => permissions.openSettings(),
      });
    }
    if (hasCameraFailed) {
      return renderCameraProblem({
        title: 'The camera didn’t start',
        message: 'Another app may be using it. Try again, or check players in by name.',
        secondaryLabel: 'Try again',
        onSecondaryAction: () => setHasCameraFailed(false),
      });
    }
    return (
      <Viewfinder
        event={event}
        registrations={registrations}
        isActive={isFocused && isForeground}
        isTorchOn={isTorchOn}
        onError={() => setHasCameraFailed(true)}
        onCheckInByName={openNameSearch}
      />
    );
  }

  return (
    <ThemeProvider appearance="dark">
      <Screen edges={['top', 'bottom']}>
        <Header
          leading="close"
          title="Scan QR"
          subtitle={
            event && joinDetails(registrations && describeAttendance(registrations), event.title)
          }
          trailing={
            event &&
            status === 'granted' &&
            !hasCameraFailed && (
              <IconButton
                icon="flashlight"
                label="Torch"
                selected={isTorchOn}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )
          }
        />
        {/* Scanning needs only the event: without the list, passes queue as not verified. */}
        <QueryView query={{ ...query, data: event }} skeleton={<ViewfinderSkeleton />}>
          {renderContent}
        </QueryView>
      </Screen>
    </ThemeProvider>
  );
}
