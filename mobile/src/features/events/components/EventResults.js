import { useState } from 'react';

import { EventInformation } from './EventInformation';
import { CategoryCover, Header, Screen, ScreenScrollView, Tabs, Tag } from '../../../components';
import { useStyles } from '../../../theme';
import { formatCount } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { Standings } from '../../progression/components/Standings';
import { useStandingsQuery } from '../../progression/queries';
import { ReportEventButton } from '../../reports/components/ReportEventButton';

const TABS = [
  { value: 'details', label: 'Details' },
  { value: 'standings', label: 'Standings' },
];

/** Event detail of a finalized event, with its Standings tab. */
export function EventResults({ event, updatedAt, onRefresh, initialTab = 'standings' }) {
  const styles = useStyles(createStyles);
  const [tab, setTab] = useState(initialTab);
  const playerCount = useStandingsQuery(event.id).data?.length;
  return (
    <Screen edges={['top', 'bottom']}>
      <Header
        title={event.title}
        subtitle={joinDetails('Final results', playerCount && formatCount(playerCount, 'player'))}
        trailing={<ReportEventButton event={event} />}
      />
      <Tabs options={TABS} value={tab} onChange={setTab} />
      <ConnectionBanner style={styles.banner} />
      {tab === 'standings' ? (
        <Standings eventId={event.id} />
      ) : (
        <ScreenScrollView onRefresh={onRefresh}>
          <CategoryCover category={event.game.category} variant="banner" style={styles.cover}>
            <Tag variant="overlay" icon="flag-checkered" label="Finished" />
          </CategoryCover>
          <EventInformation event={event} updatedAt={updatedAt} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const createStyles = theme => ({
  banner: { marginHorizontal: theme.size.screenPadding, marginTop: theme.spacing[3] },
  cover: {
    alignItems: 'flex-start',
    padding: theme.spacing[3],
    marginTop: theme.spacing[2],
    marginBottom: -theme.spacing[1],
    borderRadius: theme.radius.cardLarge,
  },
});
