import { ScrollView, StyleSheet, View } from 'react-native';

import { ErrorState } from './ErrorState';

/**
 * Renders `children(query.data)`, also when the data is saved and its refetch failed, unless the
 * server denies access to it. Otherwise it renders the error state, the offline state or `skeleton`.
 */
export function QueryView({ query, skeleton, children }) {
  const isAccessDenied = [403, 404].includes(query.error?.status);
  if (query.data !== undefined && !isAccessDenied) {
    return children(query.data);
  }
  if (query.isError) {
    return (
      <ScrollView contentContainerStyle={styles.error}>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </ScrollView>
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexGrow: 1 },
  skeleton: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
});
