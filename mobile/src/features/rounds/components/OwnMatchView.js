import { useState } from 'react';

import { OpponentsCard } from './OpponentsCard';
import { ResultFields } from './ResultFields';
import { ResultSummary } from './ResultSummary';
import { RoundProgress } from './RoundProgress';
import { TableCard } from './TableCard';
import {
  Banner,
  Button,
  Footer,
  FormScrollView,
  IconLabel,
  SectionHeader,
  useErrorToast,
  useToast,
} from '../../../components';
import { useDiscardConfirmation } from '../../../navigation/useDiscardConfirmation';
import { useStyles } from '../../../theme';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { isResultValid, toResult, toResultBody } from '../matchResults';
import { canDraw, getOwnTable, hasDuplicateName } from '../overview';
import { useSaveMatchResultMutation } from '../queries';
import { SCORING_PRESETS } from '../roundSettings';

/** The signed-in player's table in the current round. `children` follow the result. */
export function OwnMatchView({ event, overview, round, match, onRefresh, children }) {
  const styles = useStyles(createStyles);
  const isServerReachable = useIsServerReachable();
  const showToast = useToast();
  const showError = useErrorToast();
  const saveResult = useSaveMatchResultMutation(event.id, match.id);
  const [editedResult, setEditedResult] = useState(null);
  const [isRevising, setIsRevising] = useState(false);

  const { scoringPreset } = overview.settings;
  const { players, names } = getOwnTable(overview, match);
  const [ownPlayer] = players;
  const ownReport = match.reports.find(
    report => report.registrationId === overview.myRegistrationId,
  );
  const result = editedResult ?? toResult(ownReport ?? match, players);
  const isConfirmed = match.status === 'confirmed';
  const isPending = match.status === 'pending';
  const isEditing = isPending || (editedResult !== null && !isConfirmed);
  useDiscardConfirmation(isEditing && editedResult !== null);

  function handleReported() {
    setEditedResult(null);
    showToast('Result sent');
  }

  function renderSubmitButton(label) {
    return (
      <Button
        key="submit"
        label={label}
        disabled={!isServerReachable || !isResultValid(result)}
        loading={saveResult.isPending}
        onPress={() =>
          saveResult.mutate(toResultBody(result, players), {
            onSuccess: handleReported,
            onError: showError,
          })
        }
      />
    );
  }

  function renderEditButton(label, nextResult) {
    return (
      <Button
        key="edit"
        label={label}
        variant="secondary"
        onPress={() => {
          setEditedResult(nextResult);
          setIsRevising(true);
        }}
      />
    );
  }

  function renderActions() {
    if (isEditing) {
      return [!isPending && renderEditButton('Cancel', null), renderSubmitButton('Report result')];
    }
    if (ownReport) {
      return renderEditButton('Change my report', result);
    }
    return match.status === 'disputed'
      ? renderEditButton('Add my report', result)
      : [renderEditButton('Dispute', result), renderSubmitButton('That’s right')];
  }

  // A reported result moves above the opponents, so that it is in view beside its buttons. A report
  // that arrives while the player is entering their own must not move the fields.
  const isResultFirst = !isPending && (!isEditing || isRevising);
  const opponents = <OpponentsCard players={players} names={names} />;

  return (
    <>
      <FormScrollView onRefresh={onRefresh} contentContainerStyle={styles.content}>
        <RoundProgress settings={overview.settings} round={round} />
        <ConnectionBanner message="Offline – tell the counter your result" />
        {ownPlayer.isDropped && (
          <Banner icon="exit-run" message="You’ve dropped, so this is your last round." />
        )}
        <TableCard tableNumber={match.tableNumber} round={round} timeZone={event.store.timeZone} />
        {hasDuplicateName(ownPlayer) && (
          <IconLabel
            icon="account-multiple-outline"
            label={`You’re listed as ${ownPlayer.pairingName}.`}
          />
        )}
        {!isResultFirst && opponents}
        <SectionHeader
          title={isEditing ? 'How did it go?' : 'Result'}
          detail={SCORING_PRESETS[scoringPreset].label}
          style={styles.sectionHeader}
        />
        {match.status === 'disputed' && (
          <Banner
            tone="danger"
            message="The reports don’t match. Agree on one, or ask the staff."
          />
        )}
        {isEditing ? (
          <ResultFields
            isOwnMatch
            scoringPreset={scoringPreset}
            names={names}
            canDraw={canDraw(overview.settings, round)}
            reportedResults={match.reports.map(report => toResult(report, players))}
            result={result}
            onChange={setEditedResult}
          />
        ) : (
          <ResultSummary
            match={match}
            players={players}
            names={names}
            scoringPreset={scoringPreset}
          />
        )}
        {isResultFirst && opponents}
        {children}
      </FormScrollView>
      {isConfirmed ? (
        <Footer note="Only the staff can change this result now." />
      ) : (
        <Footer>{renderActions()}</Footer>
      )}
    </>
  );
}

const createStyles = theme => ({
  content: { gap: theme.spacing[3] },
  sectionHeader: { marginTop: theme.spacing[2] },
});
