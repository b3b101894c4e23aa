import { View } from 'react-native';

import { OutcomeTiles } from './OutcomeTiles';
import {
  Button,
  Chip,
  ChipGroup,
  ChoiceRow,
  FieldRow,
  ListGroup,
  Stepper,
  Text,
} from '../../../components';
import { useStyles } from '../../../theme';
import { formatNumber } from '../../../utils/numbers';
import {
  formatGameScore,
  getOutcome,
  getScoreOptions,
  MAX_DRAWN_GAME_COUNT,
  MAX_SCORE,
} from '../matchResults';

/**
 * Edits a result of `matchResults.js`. With `isOwnMatch`, `names[0]` is the signed-in player. An
 * outcome that one of `reportedResults` has starts with that report's games.
 */
export function ResultFields({
  scoringPreset,
  names,
  isOwnMatch,
  canDraw,
  reportedResults,
  result,
  onChange,
}) {
  const outcome = getOutcome(result);

  function selectOutcome(nextOutcome) {
    const [scores] = getScoreOptions(scoringPreset, nextOutcome, names.length);
    const reportedResult = reportedResults.find(reported => getOutcome(reported) === nextOutcome);
    onChange(reportedResult ?? { ...result, scores });
  }

  function changeScore(playerIndex, score) {
    const scores = result.scores.map((saved, index) => (index === playerIndex ? score : saved));
    onChange({ ...result, scores });
  }

  if (scoringPreset === 'victory_points') {
    return (
      <FieldRow>
        {names.map((name, index) => (
          <CountField
            key={index}
            label={name}
            placeholder="–"
            max={MAX_SCORE}
            value={result.scores[index]}
            onChange={score => changeScore(index, score)}
          />
        ))}
      </FieldRow>
    );
  }
  const gameCountFields = scoringPreset === 'best_of_three' && outcome !== null && (
    <GameCountFields
      isOwnMatch={isOwnMatch}
      outcome={outcome}
      result={result}
      onChange={onChange}
    />
  );
  if (names.length > 2 || !isOwnMatch) {
    const winners = names.map((name, index) => [index, `${name} won`]);
    const choices = canDraw ? [...winners, ['draw', 'Draw']] : winners;
    return (
      <>
        <ListGroup>
          {choices.map(([value, title]) => (
            <ChoiceRow
              key={value}
              title={title}
              selected={outcome === value}
              onPress={() => selectOutcome(value)}
            />
          ))}
        </ListGroup>
        {gameCountFields}
      </>
    );
  }
  return (
    <>
      <OutcomeTiles canDraw={canDraw} outcome={outcome} onChange={selectOutcome} />
      {gameCountFields}
    </>
  );
}

function CountField(props) {
  const error = props.value > props.max ? `Enter 0 to ${formatNumber(props.max)}.` : undefined;
  return <Stepper error={error} {...props} />;
}

/** A player reads their own games first, and staff read the winner's first. */
function GameCountFields({ isOwnMatch, outcome, result, onChange }) {
  const styles = useStyles(createStyles);
  const changeDrawnGameCount = count => onChange({ ...result, drawnGameCount: count ?? 0 });
  return (
    <View style={styles.fields}>
      <ChipGroup role="radiogroup" aria-label="Games" style={styles.games}>
        <Text tone="muted" style={styles.label}>
          Games
        </Text>
        {getScoreOptions('best_of_three', outcome, result.scores.length).map(scores => (
          <Chip
            key={scores.join()}
            role="radio"
            label={isOwnMatch ? scores.join('–') : formatGameScore(scores)}
            selected={scores.join() === result.scores.join()}
            onPress={() => onChange({ ...result, scores })}
          />
        ))}
      </ChipGroup>
      {result.drawnGameCount > 0 ? (
        <CountField
          label="Drawn games"
          max={MAX_DRAWN_GAME_COUNT}
          value={result.drawnGameCount}
          onChange={changeDrawnGameCount}
        />
      ) : (
        <Button
          compact
          variant="ghost"
          icon="plus"
          label="Add a drawn game"
          onPress={() => changeDrawnGameCount(1)}
          style={styles.drawnGameButton}
        />
      )}
    </View>
  );
}

const createStyles = theme => ({
  fields: { gap: theme.spacing[1] },
  games: { alignItems: 'center', justifyContent: 'flex-end' },
  label: { flexGrow: 1 },
  drawnGameButton: { alignSelf: 'flex-end', marginBottom: -theme.spacing[2] },
});
