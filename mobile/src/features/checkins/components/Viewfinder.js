import { ScrollView, StyleSheet, View } from 'react-native';

import { FeeReminder } from './FeeReminder';
import { QueueBanner } from './QueueBanner';
import { RejectedScansBanner } from './RejectedScansBanner';
import { ScanFrame } from './ScanFrame';
import { PANEL_MIN_HEIGHT, ScanPanel, ScanPrompt } from './ScanPanel';
import { Button, Skeleton } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useStyles, useTheme } from '../../../theme';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { describeScanResult } from '../describeScanResult';
import { useScanner } from '../useScanner';

/** The camera with its banners, frame and result. `registrations` is undefined when not saved. */
export function Viewfinder({ event, registrations, onCheckInByName, ...cameraProps }) {
  const styles = useStyles(createStyles);
  const { CodeScanner } = useServices().camera;
  const timeFormatter = useTimeFormatter(event.store.timeZone);
  const { result, handleCode } = useScanner(event, registrations);
  const isPending = result?.type === 'pending';
  const registration = registrations?.find(({ id }) => id === result?.registrationId);
  const content =
    result && !isPending
      ? describeScanResult(
          { displayName: registration?.displayName, ...result },
          event,
          timeFormatter,
        )
      : null;

  return (
    <>
      <View style={styles.viewfinder}>
        <CodeScanner {...cameraProps} onCodeScanned={handleCode} style={StyleSheet.absoluteFill} />
        <QueueBanner offlineMessage="Offline – scanning still works" style={styles.banner} />
        <RejectedScansBanner style={styles.banner} />
        <ScanFrame tone={content?.tone} />
        <ScrollView
          bounces={false}
          style={styles.result}
          contentContainerStyle={styles.resultContent}
        >
          {content ? (
            <ScanPanel key={`${result.scanNumber}:${result.type}`} {...content}>
              {result.type === 'checked_in' && (
                <FeeReminder
                  event={event}
                  registrationId={result.registrationId}
                  displayName={result.displayName}
                  isPaid={registration?.feePaid}
                />
              )}
            </ScanPanel>
          ) : (
            <ScanPrompt isPending={isPending} />
          )}
        </ScrollView>
      </View>
      <Button
        variant="ghost"
        icon="account-search-outline"
        label="Check in by name"
        onPress={onCheckInByName}
        style={styles.manualButton}
      />
    </>
  );
}

export function ViewfinderSkeleton() {
  const { radius } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.viewfinder, styles.skeleton]}>
      <ScanFrame />
      <View style={styles.resultContent}>
        <Skeleton height={PANEL_MIN_HEIGHT} radius={radius.sheet} />
      </View>
    </View>
  );
}

const createStyles = theme => ({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    marginTop: theme.spacing[1],
    borderRadius: theme.radius.sheet + theme.spacing[2],
    backgroundColor: theme.color.bg.sheet,
  },
  skeleton: { marginBottom: theme.size.button + theme.spacing[2] },
  banner: { marginTop: theme.spacing[3], marginHorizontal: theme.spacing[3] },
  result: { flexGrow: 0 },
  resultContent: { padding: theme.spacing[3], paddingTop: 0 },
  manualButton: { marginVertical: theme.spacing[1], marginHorizontal: theme.size.screenPadding },
});
