import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { EventSummary } from './EventSummary';
import { StoreCard } from './StoreCard';
import { SectionHeader, Text } from '../../../components';
import { useStyles } from '../../../theme';
import { LiveRoundCard } from '../../rounds/components/LiveRoundCard';
import { getEventVenue } from '../directions';

export function EventInformation({ event, updatedAt }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <View style={styles.sections}>
      <EventSummary event={event} updatedAt={updatedAt} />
      <LiveRoundCard event={event} />
      <StoreCard
        store={getEventVenue(event)}
        onPress={() => navigation.navigate('StoreDetail', { storeId: event.store.id })}
      />
      {event.description ? (
        <View style={styles.about}>
          <SectionHeader title="About" />
          <Text tone="muted" selectable>
            {event.description}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const createStyles = theme => ({
  sections: { gap: theme.spacing[3] },
  about: { gap: theme.spacing[1], marginTop: theme.spacing[2] },
});
