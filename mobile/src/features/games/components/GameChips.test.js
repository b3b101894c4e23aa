import { screen, userEvent } from '@testing-library/react-native';

import { GameChips } from './GameChips';
import {
  buildErrorResponse,
  buildGame,
  buildPage,
  buildPlayer,
  renderScreen,
} from '../../../../testing';

const cardGames = Array.from({ length: 8 }, (_, index) =>
  buildGame({ id: `card-${index}`, name: `Card game ${index}`, isFeatured: true }),
);
const catan = buildGame({ id: 'catan', name: 'Catan', category: 'board', isFeatured: false });
const catalogue = buildPage([catan, ...cardGames]);

async function renderChips(props, response = catalogue) {
  const onChange = jest.fn();
  const { api } = await renderScreen(
    () => <GameChips selectedIds={[]} onChange={onChange} {...props} />,
    { routes: { 'GET /games': response } },
  );
  return { api, onChange };
}

beforeEach(() => jest.useFakeTimers());

test('adds a pressed game to the selection', async () => {
  const { onChange } = await renderChips({ selectedIds: ['card-0'] });

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Card game 1' }));

  expect(onChange).toHaveBeenCalledWith(['card-0', 'card-1']);
});

test('removes a selected game that is not among the suggestions', async () => {
  const { onChange } = await renderChips({ selectedIds: ['catan'] });

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Catan', checked: true }));

  expect(onChange).toHaveBeenCalledWith([]);
});

test('suggests only games of the given categories', async () => {
  await renderChips({ categories: ['board'] });

  expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
});

test('selects any game of the catalogue through All games', async () => {
  const { onChange } = await renderChips();

  await userEvent.press(await screen.findByRole('button', { name: 'All games' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Catan' }));

  expect(onChange).toHaveBeenCalledWith(['catan']);
});

test('loads the catalogue again on Retry', async () => {
  const { api } = await renderChips({}, buildErrorResponse(500));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.setRoutes({ 'GET /games': catalogue });

  await userEvent.press(retryButton);

  expect(await screen.findByRole('checkbox', { name: 'Card game 0' })).toBeOnTheScreen();
});

test('lists a favourite game first', async () => {
  await renderScreen(() => <GameChips selectedIds={[]} onChange={jest.fn()} />, {
    user: buildPlayer({ favouriteGames: ['catan'] }),
    routes: { 'GET /games': catalogue },
  });

  const [firstChip] = await screen.findAllByRole('checkbox');

  expect(firstChip).toHaveAccessibleName('Catan');
});
