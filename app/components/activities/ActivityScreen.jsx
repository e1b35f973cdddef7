import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import ActivityActions from './ActivityActions';
import { JoinRequests, Members } from './ActivityPeople';
import ActivityTags from './ActivityTags';
import { momentText } from './activityText';
import { activityPath, useActivity } from '../../api/activities';
import { shareLink } from '../../platform/share';
import { colors, kindStyles, spacing } from '../../theme';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Notice from '../common/Notice';
import QueryView from '../common/QueryView';
import Screen from '../common/Screen';
import Text from '../common/Text';
import { placeLabel } from '../common/placeLabel';

function Fact({ icon, label, value }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={22} color={colors.primary} />
      <View style={styles.factText}>
        <Text variant="caption">{label}</Text>
        <Text>{value}</Text>
      </View>
    </View>
  );
}

function Summary({ activity }) {
  return (
    <Card style={styles.stack}>
      <Text variant="headline">{activity.title}</Text>
      <ActivityTags activity={activity} />
      <Fact icon="location-outline" label="Where" value={placeLabel(activity.place)} />
      <Fact
        icon="calendar-outline"
        label="Starts (local time)"
        value={momentText(activity.start)}
      />
      <Fact icon="flag-outline" label="Ends (local time)" value={momentText(activity.end)} />
      {activity.description ? <Text selectable>{activity.description}</Text> : null}
    </Card>
  );
}

export default function ActivityScreen({ route }) {
  const query = useActivity(route.params.id);
  const activity = query.data;
  const share = useMutation({
    mutationFn: () => shareLink({ title: activity.title, path: activityPath(activity.id) }),
    networkMode: 'always',
  });

  return (
    <Screen
      title={kindStyles[activity?.type]?.label ?? 'Activity'}
      right={
        activity && <IconButton icon="share-outline" label="Share" onPress={() => share.mutate()} />
      }
      footer={activity && <ActivityActions activity={activity} />}>
      {share.data === 'copied' && <Notice tone="tip" message="Link copied." />}
      {share.isError && <Notice tone="error" message="The link could not be shared. Try again." />}
      <QueryView query={query}>
        {(loaded) => (
          <View style={styles.stack} testID="activity-detail">
            <Summary activity={loaded} />
            <JoinRequests activity={loaded} />
            <Members activity={loaded} />
          </View>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  factText: { flex: 1 },
});
