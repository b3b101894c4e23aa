import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { FeaturedRegistrationCard } from './FeaturedRegistrationCard';
import { RegistrationCard } from './RegistrationCard';
import {
  Card,
  SkeletonList,
  EmptyState,
  QueryView,
  ScreenList,
  SectionHeader,
  Skeleton,
} from '../../../components';
import { useStyles, useTheme } from '../../../theme';

export function UpcomingList({ query, items }) {
  const navigation = useNavigation();
  return (
    <QueryView query={query} skeleton={<UpcomingSkeleton />}>
      {() => (
        <ScreenList
          data={items}
          keyExtractor={item => item.registration.id}
          getItemType={item => (item.isFeatured ? 'featured' : 'regular')}
          renderItem={renderItem}
          onRefresh={query.refetch}
          emptyState={
            <EmptyState
              icon="ticket-confirmation-outline"
              title="Nothing coming up"
              message="Register for an event and your QR code will be here, even without a signal."
              actionLabel="Find events"
              onAction={() => navigation.navigate('Map')}
            />
          }
        />
      )}
    </QueryView>
  );
}

function renderItem({ item }) {
  return <UpcomingItem {...item} />;
}

function UpcomingItem({ registration, heading, isFeatured }) {
  const styles = useStyles(createStyles);
  const ItemCard = isFeatured ? FeaturedRegistrationCard : RegistrationCard;
  return (
    <View style={styles.item}>
      {heading && <SectionHeader {...heading} style={styles.heading} />}
      <ItemCard registration={registration} />
    </View>
  );
}

function UpcomingSkeleton() {
  const { radius, size } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.skeleton}>
      <Skeleton width={160} height={22} />
      <Card padded={false}>
        <Skeleton height={size.coverBanner} radius={0} />
        <View style={styles.skeleton}>
          <Skeleton width="40%" height={12} />
          <Skeleton width="70%" height={22} />
          <Skeleton width="55%" />
          <Skeleton height={size.button} radius={radius.pill} />
        </View>
      </Card>
      <Skeleton width={180} height={22} style={styles.heading} />
      <Card>
        <SkeletonList rowCount={1} leadingSize={size.thumbnail} />
      </Card>
    </View>
  );
}

const createStyles = theme => ({
  item: { gap: theme.spacing[3], paddingTop: theme.spacing[3] },
  heading: { marginTop: theme.spacing[2] },
  skeleton: {
    gap: theme.spacing[3],
    padding: theme.size.screenPadding,
    paddingTop: theme.spacing[5],
  },
});
