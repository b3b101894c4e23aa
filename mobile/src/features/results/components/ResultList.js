import { FlashList } from '@shopify/flash-list';
import { useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ResultHeadings, ResultRow } from './ResultRow';
import { EmptyState, useRefreshControl } from '../../../components';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { describePlayer } from '../../checkins/registrationList';
import { EMPTY_ENTRY } from '../resultEntries';

// Below this width, in units of unscaled text, a name no longer fits beside four inputs.
const MIN_INLINE_WIDTH = 300;
// Keeps a focused input above the footer, which rides on the keyboard.
const FOOTER_CLEARANCE = 140;

function ResultScrollView(props) {
  return <KeyboardAwareScrollView bottomOffset={FOOTER_CLEARANCE} {...props} />;
}

/** `errors` maps a registration id to its row's message. */
export function ResultList({ ref, players, draft, errors, timeZone, emptyTitle, onRefresh }) {
  const timeFormatter = useTimeFormatter(timeZone);
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;

  return (
    <>
      {players.length > 0 && <ResultHeadings isStacked={isStacked} />}
      <FlashList
        ref={ref}
        data={players}
        keyExtractor={player => player.id}
        renderItem={({ item: player }) => (
          <ResultRow
            player={player}
            entry={draft.entries[player.id] ?? EMPTY_ENTRY}
            detail={player.hasDuplicateName ? describePlayer(player, timeFormatter) : undefined}
            error={errors[player.id]}
            isStacked={isStacked}
            onChangeField={draft.changeField}
            onTogglePlayer={draft.togglePlayer}
          />
        )}
        ListEmptyComponent={<EmptyState icon="account-search-outline" title={emptyTitle} />}
        renderScrollComponent={ResultScrollView}
        refreshControl={useRefreshControl(onRefresh)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
