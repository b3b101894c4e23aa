import { screen } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';

// A mock's factory runs when its module is first evaluated.
const mockEvaluateModule = jest.fn();
jest.mock('./OrganizerNavigator', () => mockEvaluateModule('OrganizerNavigator'));
jest.mock('../features/search/cities/cities.json', () => mockEvaluateModule('cities.json'));
jest.useFakeTimers();

test('a player’s start loads neither the organizer navigator nor the city list', async () => {
  await renderApp();

  expect(await screen.findByText('Nearest')).toBeOnTheScreen();
  expect(mockEvaluateModule).not.toHaveBeenCalled();
});
