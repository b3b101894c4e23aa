const SUGGESTED_GAME_COUNT = 7;

/** An empty `categories` matches every game. */
export function filterGames(games, categories = []) {
  return categories.length === 0 ? games : games.filter(game => categories.includes(game.category));
}

/** Returns the first games of `categories`, followed by every other selected game. */
export function selectChipGames(games, selectedIds, categories) {
  const suggestedGames = filterGames(games, categories).slice(0, SUGGESTED_GAME_COUNT);
  const otherSelectedGames = games.filter(
    game => selectedIds.includes(game.id) && !suggestedGames.includes(game),
  );
  return [...suggestedGames, ...otherSelectedGames];
}
