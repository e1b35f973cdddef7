import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { isClosed } from './activityText';
import { useAnswerRequest } from '../../api/activities';
import { useOnline } from '../../api/hooks';
import { spacing } from '../../theme';
import { useSignInGate } from '../auth/useSignInGate';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import PersonRow from '../common/PersonRow';
import Tag from '../common/Tag';
import Text from '../common/Text';

function LinkedPerson({ person, children }) {
  const navigation = useNavigation();
  return (
    <PersonRow person={person} onPress={() => navigation.navigate('Person', { id: person.id })}>
      {children}
    </PersonRow>
  );
}

export function JoinRequests({ activity }) {
  const reply = useAnswerRequest(activity.id);
  const waiting = !useOnline() || reply.isPending;
  if (!activity.requests?.length || isClosed(activity)) return null;
  return (
    <Card>
      <Text variant="title">Asking to join</Text>
      {reply.error && <Notice tone="error" message={reply.error.message} />}
      {activity.requests.map((person) => (
        <View key={person.id} style={styles.section}>
          <LinkedPerson person={person} />
          <View style={styles.answers}>
            <Button
              label="Decline"
              variant="secondary"
              disabled={waiting}
              onPress={() => reply.mutate({ userId: person.id, answer: 'decline' })}
            />
            <Button
              label="Approve"
              disabled={waiting || activity.status === 'full'}
              onPress={() => reply.mutate({ userId: person.id, answer: 'approve' })}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

export function Members({ activity: { host, members } }) {
  const gate = useSignInGate();
  return (
    <Card testID="members">
      <Text variant="title">Who’s going</Text>
      <LinkedPerson person={host}>
        <Tag label="Host" />
      </LinkedPerson>
      {members ? (
        members
          .filter(({ id }) => id !== host.id)
          .map((person) => <LinkedPerson key={person.id} person={person} />)
      ) : (
        <Button variant="link" label="Sign in to see everyone" onPress={() => gate(() => {})} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  answers: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
