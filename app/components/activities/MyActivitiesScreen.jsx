import ActivityCard from './ActivityCard';
import { useMyActivities } from '../../api/activities';
import EmptyState from '../common/EmptyState';
import PagedList from '../common/PagedList';
import Screen from '../common/Screen';

export default function MyActivitiesScreen({ navigation }) {
  const activities = useMyActivities();
  return (
    <Screen title="My activities" scroll={false}>
      <PagedList
        query={activities}
        renderItem={({ item }) => <ActivityCard activity={item} />}
        empty={
          <EmptyState
            title="No plans yet"
            message="Trips, events and hangouts that you host or join appear here."
            actionLabel="Create an activity"
            onAction={() => navigation.navigate('CreateActivity')}
          />
        }
      />
    </Screen>
  );
}
