import { View } from 'react-native';

import { RequestStatusBanner } from './RequestStatusBanner';
import { Button, Footer, FormScrollView, Header, Screen, Text } from '../../../components';
import { useStyles } from '../../../theme';
import { useIsServerReachable } from '../../connectivity/reachability';

/**
 * The layout of a short account form. With a `mutation`, it shows that mutation's progress and
 * error, and disables the submit button while the server is unreachable.
 */
export function FormScreen({
  title,
  subtitle,
  stepLabel,
  submitLabel,
  mutation,
  onSubmit,
  onBack,
  children,
}) {
  const styles = useStyles(createStyles);
  const isServerReachable = useIsServerReachable();

  return (
    <Screen>
      <Header
        onLeadingPress={onBack}
        trailing={
          stepLabel && (
            <Text variant="bodySmall" tone="muted">
              {stepLabel}
            </Text>
          )
        }
      />
      <FormScrollView>
        <View style={styles.titles}>
          <Text role="heading" variant="headingLarge">
            {title}
          </Text>
          <Text tone="muted">{subtitle}</Text>
        </View>
        {children}
      </FormScrollView>
      <Footer note={mutation && <RequestStatusBanner error={mutation.error} />}>
        <Button
          label={submitLabel}
          loading={mutation?.isPending}
          disabled={Boolean(mutation) && !isServerReachable}
          onPress={onSubmit}
        />
      </Footer>
    </Screen>
  );
}

const createStyles = theme => ({
  titles: { gap: theme.spacing[1], marginBottom: theme.spacing[2] },
});
