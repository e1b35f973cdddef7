import PersonSummary from './PersonSummary';
import { usePerson } from '../../api/account';
import { useSession } from '../../stores/session';
import { useSignInGate } from '../auth/useSignInGate';
import Button from '../common/Button';
import QueryView from '../common/QueryView';
import Screen from '../common/Screen';

export default function PersonScreen({ route }) {
  const query = usePerson(route.params.id);
  const isGuest = useSession((session) => !session.user);
  const gate = useSignInGate();

  return (
    <Screen title="Profile">
      <QueryView query={query}>
        {(person) => (
          <>
            <PersonSummary person={person} />
            {isGuest && <Button label="Sign in to see more" onPress={() => gate()} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
