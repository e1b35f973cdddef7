import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Scrolls sideways from edge to edge of the page, or with `wrap` breaks into lines. */
export default function ChipRow({ wrap, children, ...props }) {
  if (wrap)
    return (
      <View style={styles.wrapped} {...props}>
        {children}
      </View>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.track}
      contentContainerStyle={styles.row}
      {...props}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  track: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter, alignItems: 'center' },
});
