import { View } from 'react-native';

import {
  Avatar,
  Button,
  Header,
  QueryView,
  Screen,
  ScreenScrollView,
  Tag,
  useConfirm,
  useErrorToast,
  useToast,
} from '../../../components';
import { useStyles } from '../../../theme';
import { buildPersonalPayload } from '../../../utils/qrPayload';
import { useCurrentUser } from '../../accounts/queries';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { Pass, PassSkeleton } from '../components/Pass';
import { usePersonalCodeQuery, useResetPersonalCodeMutation } from '../queries';

export function PersonalCodeScreen() {
  const styles = useStyles(createStyles);
  const user = useCurrentUser();
  const query = usePersonalCodeQuery();
  return (
    <Screen edges={['top', 'bottom']}>
      <Header leading="close" title="Personal code" trailing={query.data && <ResetButton />} />
      <QueryView query={query} skeleton={<PassSkeleton />}>
        {({ token }) => (
          <ScreenScrollView onRefresh={query.refetch}>
            <Pass
              cover={
                <View style={styles.cover}>
                  <Avatar name={user.displayName} avatarUrl={user.avatarUrl} size={68} />
                </View>
              }
              title="Walk in and play"
              details="Staff scan this to add you to an event."
              codeValue={buildPersonalPayload(token)}
              codeLabel="Personal QR code"
              tags={<Tag tone="brand" label={`Level ${user.level}`} />}
              instruction="Show this when you haven’t registered"
            />
            <ConnectionBanner />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

function ResetButton() {
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const isReachable = useIsServerReachable();
  const mutation = useResetPersonalCodeMutation();

  async function resetCode() {
    const isConfirmed = await confirm({
      icon: 'qrcode-edit',
      title: 'Reset your code?',
      message:
        'This code and any screenshot of it will stop working. Your event passes stay the same.',
      confirmLabel: 'Get a new code',
    });
    if (isConfirmed) {
      mutation.mutate(undefined, {
        onSuccess: () => showToast('Your new code is ready.'),
        onError: showError,
      });
    }
  }

  return (
    <Button
      variant="link"
      label="Reset"
      disabled={!isReachable}
      loading={mutation.isPending}
      onPress={resetCode}
    />
  );
}

const createStyles = theme => ({
  cover: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.color.brand.fill,
  },
});
