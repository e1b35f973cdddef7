import { StyleSheet, View } from 'react-native';

import { countText } from './markers';
import { colors, radii, shadows, spacing } from '../../theme';
import Button from '../common/Button';
import IconButton from '../common/IconButton';

export default function MapButtons({ total, onList, onZoom, onLocate }) {
  return (
    <View style={styles.row}>
      <Button
        icon="list"
        label={total === undefined ? 'List' : `${countText(total)} in view`}
        style={styles.list}
        onPress={onList}
      />
      <View style={styles.column}>
        <View style={styles.round}>
          <IconButton icon="add" label="Zoom in" onPress={() => onZoom(1)} />
          <IconButton icon="remove" label="Zoom out" onPress={() => onZoom(-1)} />
        </View>
        <IconButton
          icon="locate"
          color="primary"
          label="My location"
          style={styles.round}
          onPress={onLocate}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  column: { gap: spacing.md },
  list: { ...shadows.floating, flexShrink: 1, borderRadius: radii.pill },
  round: { ...shadows.floating, borderRadius: radii.pill, backgroundColor: colors.card },
});
