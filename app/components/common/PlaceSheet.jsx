import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Input from './Input';
import Notice from './Notice';
import Sheet from './Sheet';
import Tappable from './Tappable';
import Text from './Text';
import { placeArea } from './placeLabel';
import { LIMITS } from '../../../core/limits';
import { useOnline } from '../../api/hooks';
import { usePlaceSearch } from '../../api/places';
import { colors, spacing } from '../../theme';

function PlaceSearch({ kinds, onChoose }) {
  const [typed, setTyped] = useState('');
  const isOnline = useOnline();
  const { items, isFetching, error } = usePlaceSearch(typed);
  const places = kinds ? items.filter((place) => kinds.includes(place.kind)) : items;
  const hasNothing = isOnline && !isFetching && !error && places.length === 0;
  return (
    <>
      <Input
        autoFocus
        autoCorrect={false}
        label="Search places"
        placeholder="Lisbon, Kyoto, Cusco…"
        maxLength={LIMITS.searchLength}
        returnKeyType="search"
        value={typed}
        onChangeText={setTyped}
      />
      <Notice tone="error" message={isOnline ? error?.message : 'Searching needs a connection.'} />
      {isFetching && places.length === 0 && (
        <ActivityIndicator aria-label="Searching" color={colors.primary} />
      )}
      {hasNothing && (
        <Text variant="secondary">
          {typed.trim()
            ? 'No place found. Check the spelling, or try a town nearby.'
            : 'Type the name of a place.'}
        </Text>
      )}
      {places.map((place) => {
        const area = placeArea(place);
        return (
          <Tappable
            key={place.id}
            label={area ? `${place.name}, ${area}` : place.name}
            onPress={() => onChoose(place)}
            style={styles.row}>
            <Icon name="location-outline" color="primary" />
            <View style={styles.names}>
              <Text variant="strong">{place.name}</Text>
              {!!area && <Text variant="secondary">{area}</Text>}
            </View>
          </Tappable>
        );
      })}
    </>
  );
}

export default function PlaceSheet({
  visible,
  title = 'Choose a place',
  onClose,
  onChoose,
  kinds,
}) {
  const choose = (place) => {
    onChoose(place);
    onClose();
  };
  return (
    <Sheet tall visible={visible} title={title} onClose={onClose}>
      <PlaceSearch kinds={kinds} onChoose={choose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});
