import PersonSummary from './PersonSummary';
import { signOut } from '../../api/account';
import { useSession } from '../../stores/session';
import { useSignInGate } from '../auth/useSignInGate';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';

export default function ProfileScreen({ navigation }) {
  const user = useSession((session) => session.user);
  const gate = useSignInGate();

  return (
    <Screen>
      {user?.onboarded ? (
        <>
          <PersonSummary person={user} />
          <Button
            icon="calendar-outline"
            label="My activities"
            onPress={() => navigation.navigate('MyActivities')}
          />
        </>
      ) : (
        <EmptyState
          title="Travel is better with company"
          message="With a profile you can host and join trips, events and hangouts."
          actionLabel={user ? 'Finish your profile' : 'Sign in'}
          onAction={() => gate()}
        />
      )}
      {user && <Button variant="secondary" label="Sign out" onPress={signOut} />}
      <Button variant="link" label="Credits" onPress={() => navigation.navigate('Credits')} />
    </Screen>
  );
}
