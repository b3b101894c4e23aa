import { useState } from 'react';

import { getErrorMessage } from '../../../api';
import { Banner, Button, Card, Chip, ChipGroup, Text } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { useCreateGameMutation } from '../queries';

export function AddGameForm({ name, initialCategory = null, onAdded }) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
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
      {createGame.isError && <Banner tone="danger" message={getErrorMessage(createGame.error)} />}
      <Button
        label={`Add “${name}”`}
        icon="plus"
        disabled={category === null}
        loading={createGame.isPending}
        onPress={() => createGame.mutate({ name, category })}
      />
    </Card>
  );
}

const createStyles = theme => ({
  card: { gap: theme.spacing[3], marginTop: theme.spacing[2] },
});
