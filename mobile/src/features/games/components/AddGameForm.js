import { useState } from 'react';

import { getErrorMessage } from '../../../api';
import { Banner, Button, Card, Chip, ChipGroup, Text } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useCreateGameMutation } from '../queries';

export function AddGameForm({ name, initialCategory = null, onAdded }) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const isServerReachable = useIsServerReachable();
  const [category, setCategory] = useState(initialCategory);
  const createGame = useCreateGameMutation({ onCreated: onAdded });

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="headingSmall">
        Add a missing game
      </Text>
      <Text variant="bodySmall" tone="muted">
        Every store and player will see it, so check the spelling. Then choose its category.
      </Text>
      <ChipGroup role="radiogroup" aria-label="Category">
        {Object.entries(theme.category).map(([value, { label, icon, text }]) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            icon={icon}
            iconColor={text}
            selected={value === category}
            onPress={() => setCategory(value)}
          />
        ))}
      </ChipGroup>
      <ConnectionBanner message="Offline – reconnect to add it" />
      {createGame.isError && isServerReachable && (
        <Banner tone="danger" message={getErrorMessage(createGame.error)} />
      )}
      <Button
        label={`Add “${name}”`}
        icon="plus"
        disabled={category === null || !isServerReachable}
        loading={createGame.isPending}
        onPress={() => createGame.mutate({ name, category })}
      />
    </Card>
  );
}

const createStyles = theme => ({
  card: { gap: theme.spacing[3], marginTop: theme.spacing[2] },
});
