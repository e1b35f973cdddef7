import { StyleSheet, View } from 'react-native';

import { INTEREST_LABELS, TRAVEL_STYLES } from '../../../core/interests';
import { spacing } from '../../theme';
import Avatar from '../common/Avatar';
import Tag from '../common/Tag';
import Text from '../common/Text';
import { placeLabel } from '../common/placeLabel';

/** Shows whichever fields it is given: a guest gets only a name and photo. */
export default function PersonSummary({ person }) {
  const { name, homeCity, travelStyle, bio, interests = [] } = person;
  const facts = [homeCity && placeLabel(homeCity), TRAVEL_STYLES[travelStyle]].filter(Boolean);
  return (
    <View style={styles.summary}>
      <Avatar person={person} size={110} />
      <Text variant="headline" style={styles.centred}>
        {name}
      </Text>
      {facts.length > 0 && (
        <Text variant="secondary" style={styles.centred}>
          {facts.join(' · ')}
        </Text>
      )}
      {bio ? <Text style={styles.centred}>{bio}</Text> : null}
      <View style={styles.tags}>
        {interests.map((id) => (
          <Tag key={id} label={INTEREST_LABELS[id]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  centred: { maxWidth: '100%', textAlign: 'center' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
