import { FlashList } from '@shopify/flash-list';

import { ScreenScrollView } from './ScrollViews';
import { useRefreshControl } from './useRefreshControl';
import { useStyles } from '../../theme';

/** A padded `FlashList` with pull to refresh. Without items it centres `emptyState`. */
export function ScreenList({ data, onRefresh, emptyState, ...props }) {
  const styles = useStyles(createStyles);
  const refreshControl = useRefreshControl(onRefresh);
  if (data.length === 0 && emptyState) {
    return <ScreenScrollView onRefresh={onRefresh}>{emptyState}</ScreenScrollView>;
  }
  return (
    <FlashList
      data={data}
      refreshControl={refreshControl}
      // Position anchoring would leave an item that is inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const createStyles = theme => ({
  content: { paddingHorizontal: theme.size.screenPadding, paddingBottom: theme.spacing[6] },
});
