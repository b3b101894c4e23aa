import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AttendanceCard } from './AttendanceCard';
import { RegistrationList } from './RegistrationList';
import { WalkInSheet } from './WalkInSheet';
import { Button, Footer } from '../../../components';
import { useIsServerReachable } from '../../connectivity/reachability';
import { RoundManagementEntry } from '../../rounds/components/RoundManagementEntry';
import { useRegistrationActions } from '../useRegistrationActions';

/** The counter's view of a published or running event. */
export function ActiveEventView({ event, registrations, onRefresh }) {
  const { navigate } = useNavigation();
  const isServerReachable = useIsServerReachable();
  const actions = useRegistrationActions(event);
  // The name that the walk-in sheet opens with; null while it is closed.
  const [walkInName, setWalkInName] = useState(null);

  function openScanner() {
    setWalkInName(null);
    navigate('Scanner', { eventId: event.id });
  }

  return (
    <>
      <RegistrationList
        event={event}
        registrations={registrations}
        actions={actions}
        summary={
          <>
            <AttendanceCard event={event} registrations={registrations} />
            <RoundManagementEntry event={event} />
          </>
        }
        onAddWalkIn={isServerReachable ? setWalkInName : undefined}
        onRefresh={onRefresh}
      />
      <Footer>
        <Button
          variant="secondary"
          icon={isServerReachable ? 'account-plus-outline' : 'cloud-off-outline'}
          label="Add walk-in"
          disabled={!isServerReachable}
          onPress={() => setWalkInName('')}
        />
        <Button icon="qrcode-scan" label="Scan QR" onPress={openScanner} />
      </Footer>
      {walkInName !== null && (
        <WalkInSheet
          eventId={event.id}
          initialName={walkInName}
          onScanCode={openScanner}
          onClose={() => setWalkInName(null)}
        />
      )}
    </>
  );
}
