import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ACTIVITY_TYPES } from '../../../core/schemas/activity';
import { colors, kindStyles, radii, shadows, sizes, spacing } from '../../theme';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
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
      <ChipRow>
        <Chip label="All" selected={!type} onPress={() => onType(undefined)} />
        {ACTIVITY_TYPES.map((id) => (
          <Chip
            key={id}
            label={`${kindStyles[id].label}s`}
            selected={type === id}
            onPress={() => onType(id)}
          />
        ))}
      </ChipRow>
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
