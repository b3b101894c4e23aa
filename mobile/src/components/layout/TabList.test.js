import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TabList } from './TabList';

test('a tab list has the role that the screen reader of the platform knows', () => {
  render(<TabList />);

  expect(screen.root.props).toMatchObject(
    Platform.select({ ios: { accessibilityRole: 'tabbar' }, android: { role: 'tablist' } }),
  );
});
