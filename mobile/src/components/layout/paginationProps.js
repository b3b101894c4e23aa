import { Banner } from '../feedback/Banner';
import { SkeletonList } from '../feedback/Skeleton';

/** Returns the list props that load the next page of an infinite `query`, with a retry. */
export function getPaginationProps(query, footerStyle) {
  function loadNextPage() {
    if (query.hasNextPage) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  }

  function renderFooter() {
    if (query.isFetchingNextPage) {
      return <SkeletonList rowCount={2} style={footerStyle} />;
    }
    return query.isFetchNextPageError ? (
      <Banner
        message="The rest didn’t load."
        actionLabel="Retry"
        onAction={loadNextPage}
        style={footerStyle}
      />
    ) : null;
  }

  return { onEndReached: loadNextPage, ListFooterComponent: renderFooter() };
}
