import { Linking } from 'react-native';

import { links } from './links';

test('a URL that no app handles rejects', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(links.openUrl('webcal://example.com/a.ics')).rejects.toThrow('Unable to open URL');
});
