import { useCallback, useEffect, useEffectEvent } from 'react';
import { Keyboard, View } from 'react-native';

import { Chip, Screen, useActionSheet } from '../../../components';
import { useStyles } from '../../../theme';
import { formatCount } from '../../../utils/numbers';
import { EventMap } from '../components/EventMap';
import { NearestList } from '../components/NearestList';
import { NearestSheet } from '../components/NearestSheet';
import { SearchControls } from '../components/SearchControls';
import { StoreEventPager } from '../components/StoreEventPager';
import { focusPosition, getFocus } from '../map/camera';
import { SHEET_INDEX } from '../map/snapPoints';
import { useMapCamera } from '../map/useMapCamera';
import { useMapLayout } from '../map/useMapLayout';
import { useSheet } from '../map/useSheet';
import { useStoreSelection } from '../map/useStoreSelection';
import { useMapSearch } from '../useMapSearch';
import { usePlayerLocation } from '../usePlayerLocation';

const MIN_SELECTION_ZOOM = 12;

export function MapScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const showActionSheet = useActionSheet();
  const { location, isLocationUnknown, refreshLocation } = usePlayerLocation();
  const search = useMapSearch(location?.position ?? null);
  const origin = location?.position ?? search.area;
  const needsCity = isLocationUnknown && search.area === null;

  const sheet = useSheet();
  const { selectedStore, clearSelection, ...selection } = useStoreSelection(search);

  const layout = useMapLayout({ hasMessage: needsCity || search.isEmpty || search.hasFailed });
  const { screenSize, snapPoints, viewport } = layout;
  const bottomInset = selectedStore
    ? layout.pagerHeight
    : snapPoints[Math.min(sheet.index, SHEET_INDEX.half)];
  const visibleViewport = { ...viewport, bottomInset };
  const { mapRef, camera, moveCamera, ...map } = useMapCamera({
    results: search,
    viewport,
    shouldFrame: search.area === null && !selectedStore,
  });

  const focusSelectedStore = useEffectEvent(() => {
    if (selectedStore) {
      const zoom = Math.max(camera.zoom, MIN_SELECTION_ZOOM);
      moveCamera(focusPosition(selectedStore, zoom, visibleViewport));
    }
  });
  useEffect(() => focusSelectedStore(), [selectedStore?.storeId, bottomInset]);

  const chooseCity = useCallback(() => navigation.navigate('ChooseCity'), [navigation]);
  const openEvent = useCallback(
    event => navigation.navigate('EventDetail', { eventId: event.id }),
    [navigation],
  );

  useEffect(() => {
    if (isLocationUnknown && navigation.isFocused()) {
      chooseCity();
    }
  }, [chooseCity, isLocationUnknown, navigation]);

  function resetArea() {
    search.setArea(null);
    map.resetCamera();
  }

  function changeCity() {
    clearSelection();
    resetArea();
    chooseCity();
  }

  async function locatePlayer() {
    // A player who is only returning to a known position is not asked for a city again.
    const isReturning = location !== null && (search.area !== null || map.hasPannedAway);
    resetArea();
    const foundLocation = await refreshLocation({ shouldPrompt: true });
    if (foundLocation?.source !== 'device' && !isReturning && navigation.isFocused()) {
      chooseCity();
    }
  }

  function searchVisibleArea() {
    search.setArea(getFocus(camera, visibleViewport));
    map.markSearched();
  }

  function openFilters(changes) {
    navigation.navigate('Filters', { area: search.area, searchText: search.searchText, changes });
  }

  function handleSearchFocus() {
    clearSelection();
    sheet.moveSheet(SHEET_INDEX.expanded);
  }

  function showStoreMenu(stores) {
    showActionSheet({
      title: `${stores.length} stores here`,
      actions: stores.map(store => ({
        label: store.name,
        subtitle: formatCount(store.eventCount, 'event'),
        icon: 'storefront-outline',
        onPress: () => selection.selectStore(store),
      })),
    });
  }

  function handleClusterPress({ colocatedStores, position, expansionZoom }) {
    if (colocatedStores) {
      showStoreMenu(colocatedStores);
    } else {
      moveCamera(focusPosition(position, expansionZoom, visibleViewport));
    }
  }

  function handleMapPress() {
    clearSelection();
    Keyboard.dismiss();
  }

  return (
    <Screen edges={[]}>
      <View onLayout={layout.onScreenLayout} style={styles.content}>
        <EventMap
          ref={mapRef}
          camera={camera}
          size={screenSize}
          stores={search.stores}
          selectedStore={selectedStore}
          playerPosition={location?.source === 'device' ? location.position : null}
          radiusCircle={
            search.isEmpty ? { center: search.center, radiusKm: search.radiusKm } : null
          }
          attributionOffset={bottomInset}
          onCameraIdle={map.onCameraIdle}
          onPress={handleMapPress}
          onStorePress={selection.selectStore}
          onClusterPress={handleClusterPress}
        />
        <SearchControls
          value={search.typedText}
          onChangeText={search.setTypedText}
          onFocus={handleSearchFocus}
          onSubmitEditing={() => sheet.moveSheet(SHEET_INDEX.half)}
          onOpenFilters={openFilters}
          onChooseCity={changeCity}
          onLayout={layout.onControlsLayout}
        />
        {map.hasPannedAway && !selectedStore && (
          <Chip
            floating
            icon="refresh"
            label="Search this area"
            onPress={searchVisibleArea}
            style={styles.areaButton}
          />
        )}
        <NearestSheet
          title={search.area ? 'In this area' : 'Nearest'}
          summary={needsCity ? null : search.summary}
          snapPoints={snapPoints}
          sheet={sheet}
          isHidden={Boolean(selectedStore)}
          onHeaderLayout={layout.onHeaderLayout}
          onLocate={locatePlayer}
        >
          <NearestList
            criteria={search.criteria}
            results={search.eventResults}
            stores={search.stores}
            origin={origin}
            isLocationUnknown={needsCity}
            isMessageCompact={layout.isMessageCompact}
            searchText={search.searchText}
            onEventPress={openEvent}
            onMorePress={selection.showUnlistedEvents}
            onRefresh={search.refetch}
            onClearSearch={search.clearText}
            onChooseCity={chooseCity}
          />
        </NearestSheet>
        {selectedStore && (
          <StoreEventPager
            key={selectedStore.storeId}
            store={selectedStore}
            criteria={search.criteria}
            origin={origin}
            initialIndex={selection.eventIndex}
            screenSize={screenSize}
            onEventPress={openEvent}
            onClose={clearSelection}
            onLayout={layout.onPagerLayout}
          />
        )}
      </View>
    </Screen>
  );
}

const createStyles = theme => ({
  content: { flex: 1, overflow: 'hidden' },
  areaButton: { alignSelf: 'center', boxShadow: theme.shadow.floating },
});
