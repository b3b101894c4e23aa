import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button, Footer, IconLabel } from '../../../components';
import { useMaxNoticeFontScale, useStyles } from '../../../theme';
import { useIsServerReachable } from '../../connectivity/reachability';

function getNotice({ errorSummary, hasPlayers, isComplete, isOutdated }) {
  if (!hasPlayers) {
    return {
      icon: 'alert-outline',
      tone: 'warning',
      label: 'Finalizing now marks everyone as a no-show',
    };
  }
  if (isOutdated) {
    return { icon: 'cellphone-link', tone: 'warning', label: 'Newer results have been saved' };
  }
  if (errorSummary) {
    return { icon: 'alert-circle', tone: 'danger', label: errorSummary };
  }
  return isComplete
    ? { icon: 'check-circle', tone: 'success', label: 'Ready to finalize' }
    : { icon: 'gesture-tap', label: 'Tap players in finishing order' };
}

/** `noticeAction` has the `label` and `onPress` of the button beside the notice, or is null. */
export function ResultsFooter({
  errorSummary,
  hasPlayers,
  isComplete,
  isOutdated,
  isSaving,
  isFinalizing,
  noticeAction,
  onSave,
  onFinalize,
}) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const maxFontScale = useMaxNoticeFontScale();
  const isServerReachable = useIsServerReachable();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  // Above the keyboard, the footer would cover every row of a small phone.
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <Footer
      fitContent={fontScale > 1}
      style={styles.footer}
      note={
        <View style={styles.notice}>
          <IconLabel
            variant="label"
            maxFontSizeMultiplier={maxFontScale}
            {...getNotice({ errorSummary, hasPlayers, isComplete, isOutdated })}
            style={styles.label}
          />
          {noticeAction && <Button compact variant="ghost" {...noticeAction} />}
        </View>
      }
    >
      <Button
        variant="secondary"
        label="Save"
        loading={isSaving}
        disabled={!isServerReachable || isFinalizing}
        onPress={onSave}
      />
      <Button
        label="Finalize"
        icon={isServerReachable ? undefined : 'cloud-off-outline'}
        blocked={!isComplete}
        loading={isFinalizing}
        disabled={!isServerReachable || isSaving}
        onPress={onFinalize}
      />
    </Footer>
  );
}

const createStyles = theme => ({
  footer: { gap: theme.spacing[1], paddingTop: theme.spacing[1] },
  notice: { minHeight: theme.size.touchTarget, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
