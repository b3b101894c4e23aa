import { IconTile, ListGroup, ListRow } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { formatResult, toResult } from '../matchResults';

const STATUS_ICONS = {
  reported: { icon: 'check', tone: 'success' },
  confirmed: { icon: 'check-decagram', tone: 'success' },
  disputed: { icon: 'alert-outline', tone: 'danger' },
};

/** The result of a match that is not pending, or every conflicting report of a disputed one. */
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

  const describeReports = reports => `${reports.map(getReporterName).join(' and ')} reported this`;
  const origin =
    match.status === 'confirmed' ? 'Confirmed by the store' : describeReports(match.reports);
  return (
    <ListGroup>
      {match.status === 'disputed'
        ? match.reports.map(report => renderRow(report, describeReports([report])))
        : renderRow(match, origin)}
    </ListGroup>
  );
}
