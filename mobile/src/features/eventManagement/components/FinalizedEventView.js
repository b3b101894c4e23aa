import { useState } from 'react';

import { RegistrationList } from './RegistrationList';
import { Button, Footer, SegmentedControl } from '../../../components';
import { useStyles } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { useIsServerReachable } from '../../connectivity/reachability';
import { Standings } from '../../progression/components/Standings';
import { canReopenEvent, getReopenDeadline, useReopenEvent } from '../../results/useReopenEvent';
import { useRegistrationActions } from '../useRegistrationActions';

const SECTIONS = [
  { value: 'standings', label: 'Standings' },
  { value: 'registrations', label: 'Registrations' },
];

export function FinalizedEventView({ event, registrations, onRefresh }) {
  const styles = useStyles(createStyles);
  const actions = useRegistrationActions(event);
  const [section, setSection] = useState('standings');

  return (
    <>
      <SegmentedControl
        label="Section"
        options={SECTIONS}
        value={section}
        onChange={setSection}
        style={styles.sections}
      />
      {section === 'standings' ? (
        <Standings eventId={event.id} />
      ) : (
        <RegistrationList
          event={event}
          registrations={registrations}
          actions={actions}
          onRefresh={onRefresh}
        />
      )}
      {canReopenEvent(event) && <ReopenFooter event={event} />}
    </>
  );
}

function ReopenFooter({ event }) {
  const isServerReachable = useIsServerReachable();
  const { reopenEvent, isPending } = useReopenEvent(event.id);
  const deadline = formatDate(getReopenDeadline(event), 'short', event.store.timeZone);
  return (
    <Footer note={`Results are final. You can correct them until ${deadline}.`}>
      <Button
        variant="secondary"
        icon={isServerReachable ? 'lock-open-variant-outline' : 'cloud-off-outline'}
        label="Reopen event"
        loading={isPending}
        disabled={!isServerReachable}
        onPress={reopenEvent}
      />
    </Footer>
  );
}

const createStyles = theme => ({
  sections: { marginVertical: theme.spacing[2], marginHorizontal: theme.size.screenPadding },
});
