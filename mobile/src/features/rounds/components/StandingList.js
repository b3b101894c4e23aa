import { useState } from 'react';
import { View } from 'react-native';

import { StandingRow } from './StandingRow';
import { TiebreakerSheet } from './TiebreakerSheet';
import { EmptyState, ListGroup, ListRow, ScreenList } from '../../../components';
import { useStyles } from '../../../theme';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';

/** `players` in rank order, below the explanation of the tiebreakers and `children`. */
export function StandingList({ overview, players, onPlayerPress, onRefresh, children }) {
  const styles = useStyles(createStyles);
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);

  return (
    <>
      <ScreenList
        data={players}
        keyExtractor={player => player.registrationId}
        renderItem={({ item }) => (
          <StandingRow
            player={item}
            tiebreakers={overview.tiebreakers}
            isCurrentUser={item.registrationId === overview.myRegistrationId}
            onPress={onPlayerPress}
          />
        )}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <View style={styles.header}>
            <ConnectionBanner />
            <ListGroup>
              <ListRow
                icon="scale-balance"
                title="How ties are broken"
                onPress={() => setIsExplanationVisible(true)}
              />
            </ListGroup>
            {children}
          </View>
        }
        emptyState={
          <EmptyState
            icon="format-list-numbered"
            title="No players yet"
            message="Players appear here as they check in."
          />
        }
      />
      {isExplanationVisible && (
        <TiebreakerSheet overview={overview} onClose={() => setIsExplanationVisible(false)} />
      )}
    </>
  );
}

const createStyles = theme => ({
  header: { gap: theme.spacing[3], paddingVertical: theme.spacing[2] },
});
