import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { interpolate } from 'react-native-reanimated';

import { Card, CategoryCover, Icon, Text } from '../../../components';
import { useStyles } from '../../../theme';
import { FormScreen } from '../components/FormScreen';

const ROLE_OPTIONS = [
  {
    role: 'player',
    category: 'other',
    title: 'Player',
    description: 'Find events, save a seat and earn XP.',
  },
  {
    role: 'organizer',
    category: 'board',
    title: 'I run a store',
    description: 'Publish events and check players in.',
  },
];

// The covers shrink on a short screen, so that both roles are in view.
const SCREEN_HEIGHT_RANGE = [568, 744];
const COVER_HEIGHT_RANGE = [36, 124];

function RoleCard({ option, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const screenHeight = useWindowDimensions().height;
  const height = interpolate(screenHeight, SCREEN_HEIGHT_RANGE, COVER_HEIGHT_RANGE, 'clamp');

  return (
    <Card role="radio" selected={isSelected} padded={false} onPress={onPress} style={styles.card}>
      <CategoryCover category={option.category} variant="banner" style={{ height }} />
      <View style={styles.details}>
        <View style={styles.texts}>
          <Text variant="headingMedium">{option.title}</Text>
          <Text variant="bodySmall" tone="muted">
            {option.description}
          </Text>
        </View>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          tone={isSelected ? 'brand' : 'muted'}
          size={28}
        />
      </View>
    </Card>
  );
}

export function RoleChoiceScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const [role, setRole] = useState('player');

  return (
    <FormScreen
      title="What brings you here?"
      subtitle="Play in events, or host them at your store."
      stepLabel="Step 1 of 3"
      submitLabel="Continue"
      onSubmit={() => navigation.navigate('CreateAccount', { role })}
    >
      <View role="radiogroup" aria-label="Role" style={styles.options}>
        {ROLE_OPTIONS.map(option => (
          <RoleCard
            key={option.role}
            option={option}
            isSelected={option.role === role}
            onPress={() => setRole(option.role)}
          />
        ))}
      </View>
    </FormScreen>
  );
}

const createStyles = theme => ({
  options: { gap: theme.spacing[4] },
  card: {
    borderRadius: theme.radius.cardLarge,
    borderWidth: 2,
    backgroundColor: theme.color.bg.card,
  },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[3],
    padding: theme.spacing[4],
  },
  texts: { flex: 1, gap: theme.spacing[0.5] },
});
