import { StyleSheet, View } from 'react-native';

import Button from './Button';
import Text from './Text';
import { colors, radii, spacing } from '../../theme';

export default function EmptyState({ title, message, actionLabel, onAction }) {
  return (
    <View style={styles.box}>
      <Text variant="strong" style={styles.line}>
        {title}
      </Text>
      {!!message && (
        <Text variant="secondary" style={styles.line}>
          {message}
        </Text>
      )}
      {actionLabel && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.dashed,
  },
  line: { textAlign: 'center' },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
