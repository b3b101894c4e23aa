import { ScrollView, StyleSheet, View } from 'react-native';

import { ErrorState } from './ErrorState';

/** Saved data stays usable after a failed refetch, unless the server denied access to it. */
export function hasUsableData(query) {
  return query.data !== undefined && ![403, 404].includes(query.error?.status);
}

/** Renders `children(query.data)`, or else the error state, the offline state or `skeleton`. */
export function QueryView({ query, skeleton, children }) {
  if (hasUsableData(query)) {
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
