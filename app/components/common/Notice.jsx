import { StyleSheet, View } from 'react-native';

import Button from './Button';
import Icon from './Icon';
import Text from './Text';
import { colors, radii, spacing } from '../../theme';

export default function Notice({ tone = 'tip', message, actionLabel, onAction }) {
  if (!message) return null;
  const isError = tone === 'error';
  return (
    <View role={isError ? 'alert' : 'status'} style={[styles.notice, isError && styles.error]}>
      <Icon
        name={isError ? 'alert-circle' : 'information-circle'}
        color={isError ? 'danger' : 'primary'}
      />
      <Text variant="secondary" color="body" style={styles.message}>
        {message}
      </Text>
      {actionLabel && <Button variant="link" label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
  error: { backgroundColor: colors.dangerTint },
  message: { flexGrow: 1, flexBasis: 150, paddingVertical: spacing.md },
});
