const SUGGESTED_GAME_COUNT = 8;

/** An empty `categories` matches every game. */
export function filterGames(games, categories = []) {
  return categories.length === 0 ? games : games.filter(game => categories.includes(game.category));
}

/** Returns a few games of `categories`, favourite and featured ones first, then the selected rest. */
export function selectChipGames(games, { selectedIds, favouriteIds, categories }) {
  const isFavourite = game => favouriteIds.includes(game.id);
  const suggestedGames = [...filterGames(games, categories)]
    .sort((a, b) => isFavourite(b) - isFavourite(a) || b.isFeatured - a.isFeatured)
    .slice(0, SUGGESTED_GAME_COUNT);
  const otherSelectedGames = games.filter(
    game => selectedIds.includes(game.id) && !suggestedGames.includes(game),
  );
  return [...suggestedGames, ...otherSelectedGames];
}
