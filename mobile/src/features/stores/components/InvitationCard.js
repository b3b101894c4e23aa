import { Share } from 'react-native';

import { Button, Card, Text, useErrorToast } from '../../../components';
import { useStyles } from '../../../theme';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';

export function InvitationCard({ invitation }) {
  const styles = useStyles(createStyles);
  const { formatDateTime } = useTimeFormatter();
  const showError = useErrorToast();
  const groupedCode = invitation.code.match(/.{4}/g).join(' ');

  function shareCode() {
    const message = `Join our store on Turnout: create an account, choose “I run a store”, then enter the staff code ${groupedCode}`;
    Share.share({ message }).catch(showError);
  }

  return (
    <Card selected style={styles.card}>
      <Text role="heading" variant="label" tone="brand" align="center">
        New staff code
      </Text>
      <Text selectable variant="display" align="center" style={styles.code}>
        {groupedCode}
      </Text>
      <Text variant="bodySmall" align="center">
        Your colleague creates an account, chooses “I run a store” and enters this code. It works
        once, until {formatDateTime(invitation.expiresAt)}, and isn’t shown again.
      </Text>
      <Button
        variant="ghost"
        icon="share-variant-outline"
        label="Send the code"
        onPress={shareCode}
      />
    </Card>
  );
}

const createStyles = theme => ({
  card: { gap: theme.spacing[2], paddingBottom: theme.spacing[2] },
  code: { letterSpacing: theme.spacing[1] },
});
