import { StyleSheet, View } from 'react-native';

import { seatsText } from './activityText';
import { kindStyles, spacing } from '../../theme';
import Tag from '../common/Tag';

const MEMBERSHIP_LABELS = { member: 'You’re going', requested: 'Requested', invited: 'Invited' };

export default function ActivityTags({ activity }) {
  const labels = [
    kindStyles[activity.type].label,
    seatsText(activity),
    activity.status === 'full' && 'Full',
    activity.visibility === 'invite' && 'Invite only',
    MEMBERSHIP_LABELS[activity.membership],
  ];
  return (
    <View style={styles.tags}>
      {labels.filter(Boolean).map((label) => (
        <Tag key={label} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
