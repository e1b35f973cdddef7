import { StyleSheet, View } from 'react-native';

import Text from './Text';
import { colors, radii, spacing } from '../../theme';

export default function Tag({ label }) {
  return (
    <View style={styles.tag}>
      <Text variant="caption" color="body">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    backgroundColor: colors.tag,
    borderRadius: radii.tag,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
