import { useState } from 'react';

import { PlayerAvatar } from './PlayerAvatar';
import { ResultFields } from './ResultFields';
import { ResultSummary } from './ResultSummary';
import { getErrorMessage } from '../../../api';
import { Banner, Button, ListGroup, ListRow, Sheet, useConfirm } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { isResultValid, toResult, toResultBody } from '../matchResults';
import { useClearMatchResultMutation } from '../organizerQueries';
import { canDraw, getCurrentRound } from '../overview';
import { useSaveMatchResultMutation } from '../queries';
import { SCORING_PRESETS } from '../roundSettings';

const DISCARD_CONFIRMATION = {
  title: 'Discard these scores?',
  confirmLabel: 'Discard scores',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Where staff enter, override or correct the result of `match`. */
export function MatchResultSheet({ eventId, overview, round, match, players, onSaved, onClose }) {
  const isServerReachable = useIsServerReachable();
  const confirm = useConfirm();
  const saveResult = useSaveMatchResultMutation(eventId, match.id);
  const clearResult = useClearMatchResultMutation(eventId, match.id);
  const [editedResult, setEditedResult] = useState(null);

  const { scoringPreset } = overview.settings;
  const names = players.map(player => player.pairingName);
  const duplicatePlayers = players.filter(player => player.description);
  // A dispute starts empty, so that neither report is favoured.
  const savedSource = match.status === 'disputed' ? { scores: [], drawnGameCount: 0 } : match;
  const result = editedResult ?? toResult(savedSource, players);
  const hasPlayerReports = match.status === 'reported' || match.status === 'disputed';
  const canClear = match.status !== 'pending' && round === getCurrentRound(overview);
  const error = saveResult.error ?? clearResult.error;

  async function closeSheet() {
    const hasTypedScores = scoringPreset === 'victory_points' && editedResult !== null;
    if (!hasTypedScores || (await confirm(DISCARD_CONFIRMATION))) {
      onClose();
    }
  }

  return (
    <Sheet
      visible
      title={`Table ${match.tableNumber}`}
      message={joinDetails(round.title, SCORING_PRESETS[scoringPreset].label)}
      onClose={closeSheet}
    >
      {duplicatePlayers.length > 0 && (
        <ListGroup>
          {duplicatePlayers.map(player => (
            <ListRow
              key={player.registrationId}
              leading={<PlayerAvatar player={player} />}
              title={player.pairingName}
              subtitle={player.description}
            />
          ))}
        </ListGroup>
      )}
      {hasPlayerReports && (
        <ResultSummary
          match={match}
          players={players}
          names={names}
          scoringPreset={scoringPreset}
        />
      )}
      <ResultFields
        scoringPreset={scoringPreset}
        names={names}
        canDraw={canDraw(overview.settings, round)}
        reportedResults={match.reports.map(report => toResult(report, players))}
        result={result}
        onChange={setEditedResult}
      />
      <ConnectionBanner message="Offline – reconnect to save" />
      {error && isServerReachable && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        label="Save result"
        disabled={!isServerReachable || !isResultValid(result)}
        loading={saveResult.isPending}
        onPress={() => saveResult.mutate(toResultBody(result, players), { onSuccess: onSaved })}
      />
      {canClear && (
        <Button
          variant="ghost"
          label="Clear result"
          disabled={!isServerReachable}
          loading={clearResult.isPending}
          onPress={() => clearResult.mutate(undefined, { onSuccess: onClose })}
        />
      )}
    </Sheet>
  );
}
