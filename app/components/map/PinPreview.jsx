import { StyleSheet, View } from 'react-native';

import { useActivity } from '../../api/activities';
import { colors, radii, shadows, spacing } from '../../theme';
import ActivityCard from '../activities/ActivityCard';
import IconButton from '../common/IconButton';
import QueryView from '../common/QueryView';

export default function PinPreview({ id, onClose }) {
  const query = useActivity(id);
  return (
    <View style={styles.stack}>
      <IconButton
        icon="close"
        label="Close preview"
        style={[styles.floating, styles.close]}
        onPress={onClose}
      />
      <View style={styles.floating}>
        <QueryView query={query}>{(activity) => <ActivityCard activity={activity} />}</QueryView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm, pointerEvents: 'box-none' },
  floating: { ...shadows.floating, borderRadius: radii.card, backgroundColor: colors.card },
  close: { alignSelf: 'flex-end', borderRadius: radii.pill },
});
