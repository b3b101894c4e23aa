import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { GameFields } from './GameFields';
import { ScheduleFields } from './ScheduleFields';
import { CategoryCover, FieldRow, FormTextField, IconTile, Stepper } from '../../../components';
import { useStyles } from '../../../theme';
import { getCurrencySymbol } from '../../../utils/money';
import { useGamesQuery } from '../../games/queries';
import { MAX_CAPACITY, MIN_CAPACITY } from '../eventForm';

// The height of a labelled input.
const COVER_SIZE = 76;

export function EventFields({ control, store, event, savedGame, setFocus }) {
  const styles = useStyles(createStyles);
  const gameId = useWatch({ control, name: 'gameId' });
  const { data: games = [] } = useGamesQuery();
  const game = gameId === savedGame?.id ? savedGame : games.find(({ id }) => id === gameId);
  const minCapacity = Math.max(MIN_CAPACITY, event?.registeredCount ?? 0);

  return (
    <>
      <View style={styles.titleRow}>
        {game ? (
          <CategoryCover category={game.category} size={COVER_SIZE} />
        ) : (
          <IconTile icon="trophy-outline" tone="muted" size={COVER_SIZE} style={styles.tile} />
        )}
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="Friday Night Showdown"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('format')}
          style={styles.title}
        />
      </View>
      <GameFields control={control} game={game} canAddGame={store.status === 'approved'} />
      <FormTextField
        control={control}
        name="format"
        label="Format"
        placeholder="Draft, sealed, base game…"
        returnKeyType="done"
      />
      <ScheduleFields
        control={control}
        timeZone={store.timeZone}
        hasStarted={event?.state === 'in_progress'}
      />
      <FieldRow>
        <Controller
          control={control}
          name="capacity"
          render={({ field, fieldState }) => (
            <Stepper
              ref={field.ref}
              label="Capacity"
              hint={`${minCapacity} to ${MAX_CAPACITY} players`}
              min={minCapacity}
              max={MAX_CAPACITY}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="fee"
          label="Entry fee"
          hint="Paid at the store"
          prefix={getCurrencySymbol(store.currency)}
          placeholder="Free"
          inputMode="decimal"
        />
      </FieldRow>
      <FormTextField
        multiline
        control={control}
        name="description"
        label="Description"
        placeholder="What to bring, prizes, who it’s for"
      />
    </>
  );
}

const createStyles = theme => ({
  titleRow: { flexDirection: 'row', gap: theme.spacing[3] },
  tile: { borderRadius: theme.radius.thumbnail },
  title: { flex: 1 },
});
