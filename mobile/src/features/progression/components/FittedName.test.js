import { render, screen } from '@testing-library/react-native';

import { FittedName } from './FittedName';

test.each([
  ['TopdeckTadhg', 1],
  ['Ada Byrne', 2],
  ['SirScoopsalotTheUnready', 2],
])('%p is fitted to %i lines', (name, expectedLineCount) => {
  render(<FittedName name={name} />);

  expect(screen.getByText(name)).toHaveProp('numberOfLines', expectedLineCount);
});
