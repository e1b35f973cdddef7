import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';
import Text from '../common/Text';

function Shortcut({ icon, tint, title, hint, onPress }) {
  return (
    <Tappable label={title} onPress={onPress} style={styles.shortcut}>
      <View style={[styles.badge, { backgroundColor: tint }]}>
        <Icon name={icon} size={22} color="onLilac" />
      </View>
      <Text variant="strong">{title}</Text>
      <Text variant="caption">{hint}</Text>
    </Tappable>
  );
}

export default function Shortcuts({ onCreate, onOpenMine }) {
  return (
    <Card style={styles.panel}>
      <Shortcut
        icon="add"
        tint={colors.lilac}
        title="Host something"
        hint="Trip, event or hangout"
        onPress={onCreate}
      />
      <View style={styles.divider} />
      <Shortcut
        icon="briefcase-outline"
        tint={colors.yellow}
        title="My activities"
        hint="Hosted and joined"
        onPress={onOpenMine}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', gap: spacing.lg },
  shortcut: { flex: 1, gap: spacing.xs },
  divider: { width: 1, backgroundColor: colors.hairline },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
