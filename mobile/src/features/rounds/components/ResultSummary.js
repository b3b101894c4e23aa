import { IconTile, ListGroup, ListRow } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { formatResult, groupReports, toResult } from '../matchResults';

const STATUS_ICONS = {
  reported: { icon: 'check', tone: 'success' },
  confirmed: { icon: 'check-decagram', tone: 'success' },
  disputed: { icon: 'alert-outline', tone: 'danger' },
};

/** "Ana", "Ana and Ben" or "Ana, Ben and Cyd". */
function joinNames(names) {
  return [...names.slice(0, -2), names.slice(-2).join(' and ')].join(', ');
}

/** The result of a match that is not pending, or each reported result of a disputed one. */
export function ResultSummary({ match, players, names, scoringPreset }) {
  function getReporterName(report) {
    return names[players.findIndex(player => player.registrationId === report.registrationId)];
  }

  function renderRow(source, caption) {
    const result = toResult(source, players);
    const points = joinDetails(...names.map((name, index) => `${name} ${result.scores[index]}`));
    return (
      <ListRow
        key={source.registrationId}
        leading={<IconTile {...STATUS_ICONS[match.status]} />}
        title={formatResult(result, names, scoringPreset)}
        subtitle={scoringPreset === 'victory_points' ? `${points}\n${caption}` : caption}
      />
    );
  }

  const describeReports = reports => `${joinNames(reports.map(getReporterName))} reported this`;
  const origin =
    match.status === 'confirmed' ? 'Confirmed by the store' : describeReports(match.reports);
  return (
    <ListGroup>
      {match.status === 'disputed'
        ? groupReports(match.reports).map(reports =>
            renderRow(reports[0], describeReports(reports)),
          )
        : renderRow(match, origin)}
    </ListGroup>
  );
}
