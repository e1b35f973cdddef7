import { ActivityIndicator, StyleSheet } from 'react-native';

import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';
import { colors, radii, sizes, spacing } from '../../theme';

const INK = {
  primary: colors.card,
  secondary: colors.primary,
  danger: colors.danger,
  link: colors.primary,
};

export default function Button({
  label,
  variant = 'primary',
  disabled,
  busy,
  icon,
  style,
  ...props
}) {
  const color = INK[variant];
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], style]}
      {...props}>
      {busy && <ActivityIndicator color={color} />}
      {!busy && icon && <Icon name={icon} color={color} />}
      <Text variant="strong" color={color} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primaryTint },
  danger: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.danger },
  link: { minHeight: sizes.target, paddingHorizontal: spacing.xs },
});
