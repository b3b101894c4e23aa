import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../../theme';

/**
 * Returns the `refreshControl` element of a list, or undefined without `refetch`. The spinner
 * follows the user's pull only, not background refetches.
 */
export function useRefreshControl(refetch, controlProps) {
  const { color } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await refetch();
    } finally {
      setIsRefreshing(false);
    }
  }

  return refetch ? (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={color.fg.muted}
      colors={[color.brand.onFill]}
      progressBackgroundColor={color.brand.fill}
      {...controlProps}
    />
  ) : undefined;
}
