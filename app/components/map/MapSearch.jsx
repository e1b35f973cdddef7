import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../theme';
import TypeChips from '../activities/TypeChips';
import Icon from '../common/Icon';
import PlaceSheet from '../common/PlaceSheet';
import Tappable from '../common/Tappable';
import Text from '../common/Text';
import { placeLabel } from '../common/placeLabel';

const PROMPT = 'Search a city, island or region';

export default function MapSearch({ place, onPlace, type, onType }) {
  const [isSearching, setSearching] = useState(false);
  return (
    <>
      <Tappable label={PROMPT} style={styles.box} onPress={() => setSearching(true)}>
        <Icon name="search" color="primary" />
        <Text numberOfLines={1} color={place ? 'heading' : 'secondary'} style={styles.words}>
          {place ? placeLabel(place) : PROMPT}
        </Text>
      </Tappable>
      <TypeChips type={type} onType={onType} />
      <PlaceSheet
        visible={isSearching}
        title="Where to?"
        onClose={() => setSearching(false)}
        onChoose={onPlace}
      />
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    ...shadows.floating,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
});
