import ActivityCard from './ActivityCard';
import { useMyActivities } from '../../api/activities';
import { useSession } from '../../stores/session';
import { useSignInGate } from '../auth/useSignInGate';
import EmptyState from '../common/EmptyState';
import PagedList from '../common/PagedList';
import Screen from '../common/Screen';

function MyActivities({ onCreate }) {
  const activities = useMyActivities();
  return (
    <PagedList
      query={activities}
      renderItem={({ item }) => <ActivityCard activity={item} />}
      empty={
        <EmptyState
          title="No plans yet"
          message="Trips, events and hangouts that you host or join appear here."
          actionLabel="Create an activity"
          onAction={onCreate}
        />
      }
    />
  );
}

export default function MyActivitiesScreen({ navigation }) {
  const isGuest = useSession((session) => !session.user);
  const gate = useSignInGate();
  return (
    <Screen title="My activities" scroll={isGuest}>
      {isGuest ? (
        <EmptyState
          title="You’re signed out"
          message="Sign in to see what you host and have joined."
          actionLabel="Sign in"
          onAction={() => gate()}
        />
      ) : (
        <MyActivities onCreate={() => navigation.navigate('CreateActivity')} />
      )}
    </Screen>
  );
}
