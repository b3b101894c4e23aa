import { Header, ListGroup, ListRow, Screen, ScreenScrollView, Text } from '../../../components';

const CREDITS_BY_GROUP = {
  Data: [
    {
      icon: 'map-outline',
      title: 'Maps',
      subtitle: '© Mapbox. © OpenStreetMap contributors, Open Database License.',
    },
    {
      icon: 'city-variant-outline',
      title: 'City list',
      subtitle: 'An extract of GeoNames (geonames.org), CC BY 4.0.',
    },
    {
      icon: 'earth',
      title: 'Time zone boundaries',
      subtitle: 'Timezone Boundary Builder, Open Database License.',
    },
  ],
  'Fonts and icons': [
    {
      icon: 'format-font',
      title: 'Outfit',
      subtitle: '© The Outfit Project Authors, SIL Open Font License 1.1.',
    },
    {
      icon: 'shape-outline',
      title: 'Material Design Icons',
      subtitle: 'Pictogrammers, Apache License 2.0. Also used in covers and badges.',
    },
  ],
};

export function CreditsScreen() {
  return (
    <Screen edges={['top', 'bottom']}>
      <Header title="Credits" />
      <ScreenScrollView tabIndex={0}>
        {Object.entries(CREDITS_BY_GROUP).map(([groupTitle, credits]) => (
          <ListGroup key={groupTitle} title={groupTitle}>
            {credits.map(credit => (
              <ListRow key={credit.title} accessible {...credit} />
            ))}
          </ListGroup>
        ))}
        <Text variant="bodySmall" tone="muted" align="center">
          Game names are trademarks of their publishers, who don’t endorse Turnout.
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
