import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  Field,
  FieldRow,
  ListGroup,
  OptionField,
  SegmentedControl,
  Stepper,
  SwitchRow,
} from '../../../components';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { useSuggestedRoundCount } from '../../rounds/organizerQueries';
import {
  changePairingSystem,
  DEFAULT_ROUND_SETTINGS,
  MAX_ROUND_COUNT,
  MAX_ROUND_MINUTES,
  PAIRING_SYSTEMS,
  SCORING_PRESETS,
} from '../../rounds/roundSettings';
import { MAX_CAPACITY } from '../eventForm';

const PAIRING_OPTIONS = Object.entries(PAIRING_SYSTEMS).map(([value, { label }]) => ({
  value,
  label,
}));

/** With `hasRounds`, pairing and scoring are fixed. */
export function RoundSettingsFields({ control, hasRounds = false, onLayout }) {
  const { field, fieldState } = useController({ control, name: 'roundSettings' });
  const capacity = useWatch({ control, name: 'capacity' });
  return (
    <>
      <View onLayout={onLayout}>
        <ListGroup>
          <SwitchRow
            icon="tournament"
            title="Run rounds in Turnout"
            subtitle={
              hasRounds
                ? 'Pairing and scoring are fixed once round 1 is paired'
                : 'Pairings, timer and standings on every player’s phone'
            }
            disabled={hasRounds}
            value={field.value !== null}
            onValueChange={isOn => field.onChange(isOn ? DEFAULT_ROUND_SETTINGS : null)}
          />
        </ListGroup>
      </View>
      {field.value && (
        <SettingsFields
          settings={field.value}
          errors={fieldState.error}
          playerCount={Math.min(capacity, MAX_CAPACITY)}
          hasRounds={hasRounds}
          onChange={field.onChange}
        />
      )}
    </>
  );
}

function SettingsFields({ settings, errors, playerCount, hasRounds, onChange }) {
  const system = PAIRING_SYSTEMS[settings.pairingSystem];
  const settledPlayerCount = useDebouncedValue(playerCount);
  const suggestedCount = useSuggestedRoundCount(settings.pairingSystem, settledPlayerCount);

  function getFieldProps(name) {
    return {
      value: settings[name],
      error: errors?.[name]?.message,
      onChange: value => onChange({ ...settings, [name]: value }),
    };
  }

  return (
    <>
      <Field label="Pairing" hint={system.description}>
        <SegmentedControl
          label="Pairing"
          options={PAIRING_OPTIONS}
          disabled={hasRounds}
          value={settings.pairingSystem}
          onChange={pairingSystem => onChange(changePairingSystem(settings, pairingSystem))}
        />
      </Field>
      <FieldRow>
        <OptionField
          label="Scoring"
          disabled={hasRounds}
          options={system.scoringPresets.map(value => ({
            value,
            label: SCORING_PRESETS[value].label,
            subtitle: SCORING_PRESETS[value].description,
          }))}
          {...getFieldProps('scoringPreset')}
        />
        <OptionField
          label={system.topCutLabel}
          options={system.topCutSizes.map(value => ({
            value,
            label: value === 0 ? 'None' : system.formatTopCut(value),
          }))}
          {...getFieldProps('topCutSize')}
        />
      </FieldRow>
      <FieldRow>
        <Stepper
          label="Rounds"
          min={1}
          max={MAX_ROUND_COUNT}
          hint={
            suggestedCount && !hasRounds
              ? `We suggest ${suggestedCount} for ${settledPlayerCount} players`
              : undefined
          }
          {...getFieldProps('roundCount')}
        />
        <Stepper
          label="Minutes per round"
          min={5}
          max={MAX_ROUND_MINUTES}
          step={5}
          {...getFieldProps('roundDurationMinutes')}
        />
      </FieldRow>
    </>
  );
}
