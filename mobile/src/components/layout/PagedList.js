import { FlashList } from '@shopify/flash-list';

import { Divider } from './Divider';
import { getPaginationProps } from './paginationProps';
import { useRefreshControl } from './useRefreshControl';
import { useStyles } from '../../theme';
import { QueryView } from '../feedback/QueryView';
import { SkeletonList } from '../feedback/Skeleton';

/**
 * Lists an infinite `query` whose data is an array of items with an `id`. Its skeleton, error and
 * `empty` states appear below `header`. Rows bring their own horizontal padding.
 */
export function PagedList({ query, header, empty, onRefresh = query.refetch, ...listProps }) {
  const styles = useStyles(createStyles);
  return (
    <FlashList
      data={query.data}
      keyExtractor={item => item.id}
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={InsetDivider}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView query={query} skeleton={<SkeletonList style={styles.inset} />}>
          {() => empty}
        </QueryView>
      }
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={styles.content}
      {...getPaginationProps(query, styles.inset)}
      {...listProps}
    />
  );
}

function InsetDivider() {
  const styles = useStyles(createStyles);
  return <Divider style={styles.inset} />;
}

const createStyles = theme => ({
  content: { paddingBottom: theme.spacing[4] },
  inset: { marginHorizontal: theme.size.screenPadding },
});
