import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '../../theme';

/** The base of every control: a role, a thumb-sized target, and pressed and disabled looks. */
export default function Tappable({ role = 'button', label, style, disabled, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
