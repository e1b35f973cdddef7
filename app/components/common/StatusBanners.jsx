import { StyleSheet } from 'react-native';

import Text from './Text';
import { useItem, useOnline } from '../../api/hooks';
import { colors, spacing } from '../../theme';

export default function StatusBanners() {
  const isOnline = useOnline();
  const meta = useItem('/meta');
  return (
    <>
      {!isOnline && (
        <Text role="status" variant="caption" color="card" style={[styles.banner, styles.offline]}>
          Offline. What you see may be out of date.
        </Text>
      )}
      {meta.data?.sampleData && (
        <Text variant="caption" color="body" style={styles.banner}>
          Sample data: these people and plans are made up
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { textAlign: 'center', padding: spacing.xs, backgroundColor: colors.tip },
  offline: { backgroundColor: colors.body },
});
