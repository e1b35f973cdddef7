import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import ActivityTags from './ActivityTags';
import { countdownText, isClosed, spanText } from './activityText';
import { colors, spacing } from '../../theme';
import Card from '../common/Card';
import Text from '../common/Text';
import { placeLabel } from '../common/placeLabel';

export default function ActivityCard({ activity }) {
  const navigation = useNavigation();
  return (
    <Card
      testID="activity-card"
      onPress={() => navigation.navigate('Activity', { id: activity.id })}>
      <View style={styles.row}>
        <View style={styles.facts}>
          <Text variant="strong" numberOfLines={2}>
            {activity.title}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {placeLabel(activity.place)}
          </Text>
          <Text variant="secondary">{spanText(activity)}</Text>
        </View>
        {isClosed(activity) ? (
          <Text variant="secondary">{countdownText(activity)}</Text>
        ) : (
          <Text variant="title" role="none" color={colors.primary}>
            {countdownText(activity)}
          </Text>
        )}
      </View>
      <ActivityTags activity={activity} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  facts: { flex: 1, gap: spacing.xs },
});
