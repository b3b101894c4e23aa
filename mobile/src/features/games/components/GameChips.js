import { useState } from 'react';

import { GamePicker } from './GamePicker';
import { Banner, Chip, ChipGroup, Skeleton } from '../../../components';
import { useTheme } from '../../../theme';
import { useCurrentUser } from '../../accounts/queries';
import { selectChipGames } from '../catalogue';
import { useGamesQuery } from '../queries';

const SKELETON_WIDTHS = ['50%', '26%', '33%', '29%', '23%', '27%', '30%', '31%'];

/** Selects several games. `categories` narrows the choice; selected games always stay visible. */
export function GameChips({ selectedIds, onChange, categories }) {
  const { radius, size } = useTheme();
  const { data: games, isError, refetch } = useGamesQuery();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  // Read once, so that the chips keep their order while the favourites are being edited.
  const [favouriteIds] = useState(useCurrentUser().favouriteGames);

  function toggleGame(gameId) {
    const otherIds = selectedIds.filter(id => id !== gameId);
    onChange(selectedIds.includes(gameId) ? otherIds : [...otherIds, gameId]);
  }

  if (!games && isError) {
    return <Banner message="Games didn’t load." actionLabel="Retry" onAction={() => refetch()} />;
  }
  if (!games) {
    return (
      <ChipGroup accessible role="progressbar" aria-label="Loading games">
        {SKELETON_WIDTHS.map(width => (
          <Skeleton key={width} width={width} height={size.chip} radius={radius.pill} />
        ))}
      </ChipGroup>
    );
  }
  return (
    <ChipGroup>
      {selectChipGames(games, { selectedIds, favouriteIds, categories }).map(game => (
        <Chip
          key={game.id}
          label={game.name}
          selected={selectedIds.includes(game.id)}
          onPress={() => toggleGame(game.id)}
        />
      ))}
      <Chip label="All games" icon="magnify" onPress={() => setIsPickerVisible(true)} />
      <GamePicker
        multiple
        visible={isPickerVisible}
        categories={categories}
        value={selectedIds}
        onChange={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </ChipGroup>
  );
}
