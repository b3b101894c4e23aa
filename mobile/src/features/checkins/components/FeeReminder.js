import { View } from 'react-native';

import { Button, Text } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { formatFee } from '../../../utils/money';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useSetFeePaidMutation } from '../../eventManagement/queries';
import { useActionFeedback } from '../../eventManagement/useActionFeedback';

function describeFee(event, isPaid) {
  if (event.feeCents === 0) {
    return 'No entry fee. Ready for the next player.';
  }
  return isPaid ? `${formatFee(event)} entry fee paid.` : `Entry fee is ${formatFee(event)}.`;
}

/** The entry fee on the success panel, where the organizer can record the payment. */
export function FeeReminder({ event, registrationId, displayName, isPaid }) {
  const { color } = useTheme();
  const styles = useStyles(createStyles);
  const isServerReachable = useIsServerReachable();
  const reportOutcome = useActionFeedback();
  const feeMutation = useSetFeePaidMutation(event.id);

  function markFeePaid() {
    reportOutcome(feeMutation.mutateAsync({ registrationId, feePaid: true }), null, displayName);
  }

  return (
    <View style={styles.row}>
      <Text color={color.success.onFill} style={styles.text}>
        {describeFee(event, isPaid)}
      </Text>
      {event.feeCents > 0 && !isPaid && isServerReachable && (
        <Button
          compact
          variant="black"
          label="Mark as paid"
          loading={feeMutation.isPending}
          onPress={markFeePaid}
        />
      )}
    </View>
  );
}

const createStyles = theme => ({
  row: {
    minHeight: theme.size.buttonCompact,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: theme.spacing[2],
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
