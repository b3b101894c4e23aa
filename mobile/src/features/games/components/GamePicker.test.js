import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { GamePicker } from './GamePicker';
import { buildErrorResponse, buildGame, buildPage, renderScreen } from '../../../../testing';

const pokemon = buildGame({ id: 'pokemon-tcg', name: 'Pokémon TCG' });

async function searchGames(searchText, props, routes) {
  const onChange = jest.fn();
  const view = await renderScreen(
    () => <GamePicker visible value={null} onChange={onChange} onClose={jest.fn()} {...props} />,
    { routes: { 'GET /games': buildPage([buildGame(), pokemon]), ...routes } },
  );
  await userEvent.paste(await screen.findByRole('searchbox'), searchText);
  return { ...view, onChange };
}

beforeEach(() => jest.useFakeTimers());

test('finds a game without its accent', async () => {
  const { onChange } = await searchGames('pokemon');

  await userEvent.press(screen.getByRole('radio'));

  expect(onChange).toHaveBeenCalledWith('pokemon-tcg');
});

test('adds a missing game and selects it', async () => {
  const { api, onChange } = await searchGames(
    ' Arcs ',
    { canAddGame: true },
    { 'POST /games': ({ body }) => ({ id: 'arcs', ...body }) },
  );

  await userEvent.press(screen.getByRole('radio', { name: 'Board game' }));
  await userEvent.press(screen.getByRole('button', { name: 'Add “Arcs”' }));

  await waitFor(() => expect(onChange).toHaveBeenCalledWith('arcs'));
  expect(api.getRequests('POST /games')[0].body).toEqual({ name: 'Arcs', category: 'board' });
});

test('shows the server message when a game is rejected', async () => {
  await searchGames(
    'Arcs',
    { canAddGame: true, categories: ['board'] },
    { 'POST /games': buildErrorResponse(409, { message: 'That game is already listed.' }) },
  );

  await userEvent.press(screen.getByRole('button', { name: 'Add “Arcs”' }));

  expect(await screen.findByText('That game is already listed.')).toBeOnTheScreen();
});

test('disables adding a game while offline', async () => {
  const { setOnline } = await searchGames('Arcs', { canAddGame: true, categories: ['board'] });

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Add “Arcs”' })).toBeDisabled();
});

test.each([
  ['without canAddGame', 'Arcs', false],
  ['for a listed name', 'POKEMON tcg', true],
])('does not offer to add a game %s', async (_, searchText, canAddGame) => {
  await searchGames(searchText, { canAddGame });

  expect(screen.queryByText('Add a missing game')).toBeNull();
});
