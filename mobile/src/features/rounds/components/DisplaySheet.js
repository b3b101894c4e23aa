import { Share } from 'react-native';

import { useServerUrl } from '../../../api';
import { Button, Card, Sheet, Text, useErrorToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

/** Hands over the address of the event's read-only television page. */
export function DisplaySheet({ displayPath, onClose }) {
  const url = useServerUrl(displayPath);
  const { links } = useServices();
  const showError = useErrorToast();

  // On iOS the open sheet would cover the system's share panel.
  function shareAddress() {
    onClose();
    Share.share({ message: url }).catch(showError);
  }

  return (
    <Sheet visible title="Show on a TV" onClose={onClose}>
      <Text tone="muted">
        Open this address in any browser for the pairings, timer and standings. It updates by
        itself, and anyone who has it can watch.
      </Text>
      <Card>
        <Text selectable variant="bodyStrong" align="center">
          {url}
        </Text>
      </Card>
      <Button icon="share-variant-outline" label="Send the address" onPress={shareAddress} />
      <Button
        variant="secondary"
        icon="open-in-new"
        label="Open on this phone"
        onPress={() => links.openUrl(url).catch(showError).finally(onClose)}
      />
    </Sheet>
  );
}
