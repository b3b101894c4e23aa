import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Banner, Button, FormScrollView, Screen, Text } from '../../../components';
import { useStyles } from '../../../theme';
import { formatCount } from '../../../utils/numbers';
import { selectRetainedScanCount } from '../../checkins/checkInQueueSlice';
import { useIsServerReachable } from '../../connectivity/reachability';
import { EmailField, PasswordField } from '../components/fields';
import { RequestStatusBanner } from '../components/RequestStatusBanner';
import { SignInHero } from '../components/SignInHero';
import { useSignInMutation } from '../queries';
import { signInSchema } from '../schemas';
import { selectIsSessionExpired } from '../sessionSlice';
import { useMutationForm } from '../useMutationForm';

function describeExpiredSession(scanCount) {
  return scanCount > 0
    ? `You’ve been signed out. Sign in to the same account to sync ${formatCount(scanCount, 'check-in')}.`
    : 'You’ve been signed out. Sign in to carry on.';
}

export function SignInScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const retainedScanCount = useSelector(selectRetainedScanCount);
  const isServerReachable = useIsServerReachable();
  const mutation = useSignInMutation();
  const { control, getValues, setFocus, submitForm } = useMutationForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    mutation,
  });

  return (
    <Screen edges={['top', 'bottom']}>
      <FormScrollView contentContainerStyle={styles.content}>
        <SignInHero />
        {isSessionExpired && mutation.isIdle && (
          <Banner icon="clock-alert-outline" message={describeExpiredSession(retainedScanCount)} />
        )}
        <EmailField
          control={control}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <View>
          <PasswordField control={control} onSubmitEditing={submitForm} />
          <Button
            variant="ghost"
            compact
            label="Forgot password?"
            onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
            style={styles.forgotButton}
          />
        </View>
        <RequestStatusBanner error={mutation.error} />
        <Button
          label="Sign in"
          loading={mutation.isPending}
          disabled={!isServerReachable}
          onPress={submitForm}
        />
        <View style={styles.signUp}>
          <Text tone="muted">New to Turnout?</Text>
          <Button
            variant="link"
            label="Create an account"
            onPress={() => navigation.navigate('RoleChoice')}
          />
        </View>
      </FormScrollView>
    </Screen>
  );
}

const createStyles = theme => ({
  content: { flexGrow: 1, paddingHorizontal: theme.spacing[6], paddingBottom: theme.spacing[2] },
  forgotButton: {
    alignSelf: 'flex-end',
    marginRight: -theme.spacing[2],
    marginBottom: -theme.spacing[1],
  },
  signUp: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
