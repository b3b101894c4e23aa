const SUGGESTED_GAME_COUNT = 8;

/** An empty `categories` matches every game. */
export function filterGames(games, categories = []) {
  return categories.length === 0 ? games : games.filter(game => categories.includes(game.category));
}

/** Returns a few games of `categories`, featured ones first, then every other selected game. */
export function selectChipGames(games, selectedIds, categories) {
  const suggestedGames = [...filterGames(games, categories)]
    .sort((first, second) => second.isFeatured - first.isFeatured)
    .slice(0, SUGGESTED_GAME_COUNT);
  const otherSelectedGames = games.filter(
    game => selectedIds.includes(game.id) && !suggestedGames.includes(game),
  );
  return [...suggestedGames, ...otherSelectedGames];
}
