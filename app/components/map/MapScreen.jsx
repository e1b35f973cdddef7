import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ActivityMap from './ActivityMap';
import { colors } from '../../theme';
import StatusBanners from '../common/StatusBanners';

export default function MapScreen() {
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState(null);

  function measure({ nativeEvent: { layout } }) {
    // On the web, a screen under another one has no size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <StatusBanners />
      <View testID="map" style={styles.page} onLayout={measure}>
        {size && <ActivityMap size={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });
