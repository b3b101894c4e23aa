import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

import { useEntryProgress } from './useEntryProgress';
import { useStyles } from '../../theme';

/** A modal layer with a scrim. The scrim, Android back and VoiceOver's escape call `onClose`. */
export function Overlay({ label, onClose, contentStyle, children }) {
  const styles = useStyles(createStyles);
  const navigation = useContext(NavigationContext);
  const progress = useEntryProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * 32 }],
  }));

  useLayoutEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  // A screen's overlay would otherwise cover the screen that a notification or a link opens.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  const content = (
    <Animated.View onAccessibilityEscape={onClose} style={[styles.scrim, fadeStyle]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <Animated.View style={[styles.layer, contentStyle, slideStyle]}>{children}</Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );

  // An iOS Modal is a view controller, and UIKit refuses to present the next one (a confirmation,
  // the photo picker) while it is still being dismissed. A window overlay has no such limit.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const createStyles = theme => ({
  scrim: { flex: 1, overflow: 'hidden', backgroundColor: theme.color.bg.scrim },
  layer: { flex: 1, pointerEvents: 'box-none' },
});
