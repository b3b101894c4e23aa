import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

test.each([
  [false, 22],
  [true, undefined],
])('with adjustsFontSizeToFit=%p the line height is %p', (adjustsFontSizeToFit, lineHeight) => {
  render(<Text adjustsFontSizeToFit={adjustsFontSizeToFit}>2,140</Text>);

  expect(screen.getByText('2,140')).toHaveStyle({ fontSize: 16, lineHeight });
});
