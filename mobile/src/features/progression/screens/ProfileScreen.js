import {
  ErrorState,
  Header,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
} from '../../../components';
import { ThemeProvider } from '../../../theme';
import { useCurrentUserQuery } from '../../accounts/queries';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { NotificationBell } from '../../notifications/components/NotificationBell';
import { useSearchPosition } from '../../search/useSearchPosition';
import { BadgeList, BadgeListSkeleton } from '../components/BadgeList';
import { ProfileCard } from '../components/ProfileCard';
import { RankList } from '../components/RankList';
import { useBadgesQuery, useProgressQuery, useRanksQuery } from '../queries';
import { useBadgeCelebration } from '../useBadgeCelebration';

export function ProfileScreen({ navigation }) {
  const userQuery = useCurrentUserQuery();
  const progressQuery = useProgressQuery();
  const badgesQuery = useBadgesQuery();
  const ranksQuery = useRanksQuery(useSearchPosition().position);
  const failedQuery = [progressQuery, badgesQuery].find(query => query.isError && !query.data);
  useBadgeCelebration();

  function refetchProfile() {
    const queries = [userQuery, progressQuery, badgesQuery, ranksQuery];
    return Promise.all(queries.filter(query => query.isEnabled).map(query => query.refetch()));
  }

  return (
    <Screen>
      <Header
        large
        title="Profile"
        trailing={
          <>
            <IconButton
              icon="qrcode"
              label="Personal code"
              onPress={() => navigation.navigate('PersonalCode')}
            />
            <NotificationBell />
            <IconButton
              icon="cog-outline"
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      />
      <ScreenScrollView onRefresh={refetchProfile}>
        {failedQuery ? (
          <ErrorState error={failedQuery.error} onRetry={refetchProfile} />
        ) : (
          <>
            <ConnectionBanner />
            <ThemeProvider appearance="dark">
              <ProfileCard progress={progressQuery.data} />
            </ThemeProvider>
            {badgesQuery.data ? <BadgeList badges={badgesQuery.data} /> : <BadgeListSkeleton />}
            <RankList query={ranksQuery} />
            <ListGroup>
              <ListRow
                icon="storefront-outline"
                title="Followed stores"
                onPress={() => navigation.navigate('FollowedStores')}
              />
            </ListGroup>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
