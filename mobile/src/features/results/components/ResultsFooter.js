import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button, Footer, IconLabel } from '../../../components';
import { useMaxNoticeFontScale, useStyles } from '../../../theme';
import { formatOrdinal, selectPlural } from '../../../utils/numbers';
import { useIsServerReachable } from '../../connectivity/reachability';

// At font scale 1. Buttons that leave the notice less than this wrap below it.
const MIN_GAP_NOTICE_WIDTH = 110;

function getNotice({ errorSummary, gaps, hasPlayers, isComplete, isOutdated }) {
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
  if (gaps.length > 0) {
    return {
      icon: 'alert-circle',
      tone: errorSummary ? 'danger' : 'muted',
      label: `Nobody is ${formatOrdinal(gaps[0])}`,
    };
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
  gaps,
  hasPlayers,
  isComplete,
  isOutdated,
  isSaving,
  isFinalizing,
  noticeAction,
  onCloseGaps,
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
            {...getNotice({ errorSummary, gaps, hasPlayers, isComplete, isOutdated })}
            style={[
              styles.label,
              gaps.length > 0 && { flexBasis: MIN_GAP_NOTICE_WIDTH * fontScale },
            ]}
          />
          {gaps.length > 0 && (
            <Button
              compact
              variant="link"
              label={`Close ${selectPlural(gaps.length, 'gap')}`}
              onPress={onCloseGaps}
            />
          )}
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
  notice: {
    minHeight: theme.size.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  label: { flexGrow: 1, flexBasis: 0 },
});
