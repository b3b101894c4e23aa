import { useNavigation, useRoute } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { RegistrationRow } from './RegistrationRow';
import { EmptyState, SearchField, Tabs, useRefreshControl } from '../../../components';
import { useStyles } from '../../../theme';
import { getCheckInOpensAt, isCheckInOpen } from '../../../utils/eventWindows';
import { matchesSearchText } from '../../../utils/text';
import { useNow } from '../../../utils/useNow';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { useIsServerReachable } from '../../connectivity/reachability';
import { isEventActive } from '../eventStates';
import { createRegistrationTabs } from '../registrationTabs';

const EMPTY_TABS = {
  all: {
    icon: 'account-group-outline',
    title: 'No players yet',
    message: 'Players appear here the moment they register.',
  },
  absent: { icon: 'check-all', title: 'Everyone is here' },
  checked_in: { icon: 'qrcode-scan', title: 'Nobody has checked in yet' },
};

/** Focuses the returned ref when the scanner navigates here for a check-in by name. */
function useRequestedFocus() {
  const { setParams } = useNavigation();
  const { shouldFocusSearch } = useRoute().params;
  const inputRef = useRef(null);
  useEffect(() => {
    if (shouldFocusSearch) {
      inputRef.current?.focus();
      setParams({ shouldFocusSearch: false });
    }
  }, [setParams, shouldFocusSearch]);
  return inputRef;
}

/**
 * The searchable, tabbed list of players. `summary` scrolls above it, and gives way to the matches
 * during a search. `onAddWalkIn(name)` is undefined while walk-ins cannot be added.
 */
export function RegistrationList({
  event,
  registrations,
  actions,
  summary,
  onAddWalkIn,
  onRefresh,
}) {
  const styles = useStyles(createStyles);
  const now = useNow();
  const isServerReachable = useIsServerReachable();
  const timeFormatter = useTimeFormatter(event.store.timeZone);
  const searchRef = useRequestedFocus();
  const [searchText, setSearchText] = useState('');
  const [tabValue, setTabValue] = useState('all');
  // A checked-in row stays until the tab changes, or a double tap would check in the next row too.
  const [retainedIds, setRetainedIds] = useState([]);

  const tabs = useMemo(
    () => createRegistrationTabs(registrations, event, retainedIds),
    [registrations, event, retainedIds],
  );
  const [allTab] = tabs;
  const tab = tabs.find(({ value }) => value === tabValue) ?? allTab;
  const searchedName = searchText.trim();
  const rows = searchedName
    ? allTab.registrations.filter(({ displayName }) => matchesSearchText(displayName, searchedName))
    : tab.registrations;
  const canCheckIn = isEventActive(event) && isCheckInOpen(event, now);
  const canAdmit = isEventActive(event) && now >= getCheckInOpensAt(event);

  const checkInPlayer = useCallback(
    registration => {
      setRetainedIds(ids => [...ids, registration.id]);
      actions.onCheckIn(registration);
    },
    [actions],
  );

  function selectTab(value) {
    setTabValue(value);
    setRetainedIds([]);
  }

  const emptyContent = searchedName
    ? {
        icon: 'account-search-outline',
        title: `Nobody called “${searchedName}”`,
        actionLabel: onAddWalkIn ? 'Add as a walk-in' : 'Show all players',
        onAction: () => (onAddWalkIn ? onAddWalkIn(searchedName) : setSearchText('')),
      }
    : EMPTY_TABS[allTab.count === 0 ? 'all' : tab.value];

  return (
    <FlashList
      data={rows}
      keyExtractor={registration => registration.id}
      renderItem={({ item }) => (
        <RegistrationRow
          registration={item}
          timeFormatter={timeFormatter}
          isServerReachable={isServerReachable}
          isPending={actions.pendingIds.includes(item.id)}
          onOpenMenu={actions.onOpenMenu}
          onCheckIn={canCheckIn ? checkInPlayer : undefined}
          onAdmit={canAdmit ? actions.onAdmit : undefined}
        />
      )}
      ListHeaderComponent={
        <>
          <View style={styles.header}>
            {searchedName ? null : summary}
            <SearchField
              ref={searchRef}
              value={searchText}
              onChangeText={setSearchText}
              placeholder={canCheckIn ? 'Check in by name' : 'Find a player'}
            />
          </View>
          {searchedName ? null : <Tabs options={tabs} value={tab.value} onChange={selectTab} />}
        </>
      }
      ListEmptyComponent={<EmptyState actionVariant="secondary" {...emptyContent} />}
      refreshControl={useRefreshControl(onRefresh)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      renderScrollComponent={KeyboardAwareScrollView}
    />
  );
}

const createStyles = theme => ({
  header: {
    gap: theme.spacing[3],
    paddingTop: theme.spacing[2],
    paddingBottom: theme.spacing[1],
    paddingHorizontal: theme.size.screenPadding,
  },
});
