import { Pressable, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Text from '../common/Text';

const BADGE = 40;

function Shortcut({ icon, title, hint, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={title}
      onPress={onPress}
      style={({ pressed }) => [styles.shortcut, pressed && styles.pressed]}>
      <View style={styles.badge}>
        <Icon name={icon} size={22} color={colors.primary} />
      </View>
      <Text variant="strong">{title}</Text>
      <Text variant="caption">{hint}</Text>
    </Pressable>
  );
}

export default function Shortcuts({ onCreate, onOpenMine }) {
  return (
    <Card style={styles.panel}>
      <Shortcut
        icon="add"
        title="Host something"
        hint="Trip, event or hangout"
        onPress={onCreate}
      />
      <View style={styles.divider} />
      <Shortcut
        icon="briefcase-outline"
        title="My activities"
        hint="What you host or joined"
        onPress={onOpenMine}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', gap: spacing.md },
  shortcut: { flex: 1, gap: spacing.xs },
  pressed: { opacity: 0.6 },
  divider: { width: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  badge: {
    width: BADGE,
    height: BADGE,
    borderRadius: BADGE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primarySoft,
  },
});
