import { StyleSheet, View } from 'react-native';

import Tappable from './Tappable';
import { colors, radii, shadows, spacing } from '../../theme';

export default function Card({ onPress, label, style, ...props }) {
  if (!onPress) return <View style={[styles.card, style]} {...props} />;
  return <Tappable onPress={onPress} label={label} style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    padding: spacing.lg,
    gap: spacing.sm,
    ...shadows.card,
  },
});
