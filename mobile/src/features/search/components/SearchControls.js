import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QuickFilters } from './QuickFilters';
import { IconButton, SearchField } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { NotificationBell } from '../../notifications/components/NotificationBell';
import { MAX_SEARCH_TEXT_LENGTH } from '../criteria';

const FIELD_LABEL = 'Search games or stores';
const MIN_FULL_LABEL_WIDTH = 360;

/** The search field, the bell and the filter chips that float over the map. */
export function SearchControls({ onOpenFilters, onChooseCity, onLayout, ...fieldProps }) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const marginTop = useSafeAreaInsets().top;

  return (
    <View onLayout={onLayout} style={[styles.controls, { marginTop }]}>
      <View style={styles.searchRow}>
        <SearchField
          floating
          aria-label={FIELD_LABEL}
          placeholder={width / fontScale < MIN_FULL_LABEL_WIDTH ? 'Search' : FIELD_LABEL}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          trailing={
            <IconButton
              variant="plain"
              icon="tune-variant"
              label="Filters"
              onPress={() => onOpenFilters()}
            />
          }
          style={styles.field}
          {...fieldProps}
        />
        <NotificationBell variant="floating" size={theme.size.searchBar} />
      </View>
      <QuickFilters onOpenFilters={onOpenFilters} onChooseCity={onChooseCity} />
    </View>
  );
}

const createStyles = theme => ({
  controls: { paddingTop: theme.spacing[2], pointerEvents: 'box-none' },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[2],
    marginHorizontal: theme.size.screenPadding,
  },
  field: { flex: 1 },
});
