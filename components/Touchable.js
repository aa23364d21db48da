import { Pressable, StyleSheet } from 'react-native';

/** A `Pressable` with the button role and pressed and disabled styles. */
export function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      role='button'
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
