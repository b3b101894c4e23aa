import { OptionPicker } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { describePlayer } from '../../checkins/registrationList';

const OTHER_OPTIONS = [
  {
    value: 'guest',
    label: 'Add as a guest',
    subtitle: 'In the standings, without XP',
    icon: 'account-plus-outline',
  },
  {
    value: 'skipped',
    label: 'Leave this row out',
    subtitle: 'Players below move up a place',
    icon: 'minus-circle-outline',
  },
];

/** Asks who `row` is: its candidates first, then guest or skip, then unmatched and matched players. */
export function PlayerMatchPicker({ row, rows, players, timeZone, onResolve, onClose }) {
  const timeFormatter = useTimeFormatter(timeZone);
  const rowsByPlayerId = new Map(rows.map(other => [other.registrationId, other]));
  const isCandidate = player => row.candidates.includes(player.id);

  function toOption(player) {
    const matchedRow = rowsByPlayerId.get(player.id);
    return {
      value: player.id,
      label: player.displayName,
      subtitle: joinDetails(
        player.status !== 'checked_in' && 'Not checked in yet',
        describePlayer(player, timeFormatter),
        matchedRow && `Matched to #${matchedRow.placement}`,
      ),
      icon: isCandidate(player) ? 'account-question-outline' : 'account-outline',
    };
  }

  const otherPlayers = players
    .filter(player => !isCandidate(player))
    .sort((left, right) => rowsByPlayerId.has(left.id) - rowsByPlayerId.has(right.id));

  return (
    <OptionPicker
      visible
      title={`Who is “${row.name}”?`}
      searchPlaceholder="Find a player"
      options={[
        ...players.filter(isCandidate).map(toOption),
        ...OTHER_OPTIONS,
        ...otherPlayers.map(toOption),
      ]}
      value={row.registrationId ?? row.resolution}
      onChange={value =>
        OTHER_OPTIONS.some(option => option.value === value)
          ? onResolve(value)
          : onResolve('picked', value)
      }
      onClose={onClose}
    />
  );
}
