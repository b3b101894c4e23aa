import { View } from 'react-native';

import { IconTile, ListRow, Sheet } from '../../../components';
import { TIEBREAKERS } from '../tiebreakers';

export function TiebreakerSheet({ overview: { settings, tiebreakers }, onClose }) {
  const criteria = [
    { title: 'Points', subtitle: '3 for a win or a bye, 1 for a draw.' },
    ...tiebreakers.map(key => ({
      title: `${TIEBREAKERS[key].name} (${TIEBREAKERS[key].abbreviation})`,
      subtitle: TIEBREAKERS[key].description,
    })),
    { title: 'Random draw', subtitle: 'Only when everything else is equal.' },
  ];
  return (
    <Sheet
      visible
      title="How players are ranked"
      message={
        settings.topCutSize > 0
          ? 'Finalists rank by how far they get. Everyone else, in this order:'
          : 'Each step breaks a tie in the one before.'
      }
      onClose={onClose}
    >
      <View>
        {criteria.map((criterion, index) => (
          <ListRow
            key={criterion.title}
            leading={<IconTile icon={`numeric-${index + 1}-circle-outline`} tone="brand" />}
            {...criterion}
          />
        ))}
      </View>
    </Sheet>
  );
}
