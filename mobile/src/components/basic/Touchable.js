import { Pressable, StyleSheet } from 'react-native';

/** A `Pressable` with the app's pressed state. `pressedStyle` replaces the default dimming. */
export function Touchable({ role = 'button', style, pressedStyle = styles.pressed, ...props }) {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && pressedStyle]} {...props} />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
