import { AddGameForm } from './AddGameForm';
import { OptionPicker, QueryView, Sheet, SkeletonList } from '../../../components';
import { useTheme } from '../../../theme';
import { normalizeText } from '../../../utils/text';
import { filterGames } from '../catalogue';
import { useGamesQuery } from '../queries';

/**
 * A searchable list of the games in `categories`. `value` is a game id, or an array of ids with
 * `multiple`. With `canAddGame`, a name that the catalogue lacks can be added and is then selected.
 */
export function GamePicker({
  visible,
  value,
  multiple = false,
  categories,
  canAddGame = false,
  onChange,
  onClose,
}) {
  const theme = useTheme();
  const gamesQuery = useGamesQuery();
  const games = gamesQuery.data;
  const title = multiple ? 'All games' : 'Choose a game';

  function selectGame(game) {
    onChange(multiple ? [...value, game.id] : game.id);
    onClose();
  }

  function renderAddGameForm(searchText) {
    const name = normalizeText(searchText);
    const isMissing = name !== '' && !games.some(game => normalizeText(game.name) === name);
    return isMissing ? (
      <AddGameForm
        name={searchText.trim()}
        initialCategory={categories?.[0]}
        onAdded={selectGame}
      />
    ) : null;
  }

  if (!games) {
    return (
      <Sheet visible={visible} title={title} onClose={onClose}>
        <QueryView query={gamesQuery} skeleton={<SkeletonList leadingSize={theme.size.chip} />} />
      </Sheet>
    );
  }
  return (
    <OptionPicker
      visible={visible}
      title={title}
      searchPlaceholder={canAddGame ? 'Search or add a game' : 'Search games'}
      options={filterGames(games, categories).map(game => ({
        value: game.id,
        label: game.name,
        icon: theme.category[game.category].icon,
        iconColor: theme.category[game.category].text,
      }))}
      multiple={multiple}
      value={value}
      onChange={onChange}
      onClose={onClose}
      renderFooter={canAddGame ? renderAddGameForm : undefined}
    />
  );
}
