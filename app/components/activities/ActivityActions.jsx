import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isClosed } from './activityText';
import { useActivityStep } from '../../api/activities';
import { useOnline } from '../../api/hooks';
import { useSession } from '../../stores/session';
import { spacing } from '../../theme';
import { useSignInGate } from '../auth/useSignInGate';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import Notice from '../common/Notice';
import Text from '../common/Text';

const EXITS = {
  host: {
    step: 'cancel',
    label: 'Cancel activity',
    title: 'Cancel for everyone?',
    message: 'Members will see it as cancelled. This cannot be undone.',
    confirmLabel: 'Yes, cancel it',
  },
  member: {
    step: 'leave',
    label: 'Leave',
    title: 'Leave this activity?',
    message: 'Your spot opens up for someone else.',
    confirmLabel: 'Yes, leave',
  },
  requested: {
    step: 'leave',
    label: 'Withdraw request',
    title: 'Withdraw your request?',
    message: 'The host will no longer see it.',
    confirmLabel: 'Yes, withdraw',
  },
};

function whyNotJoin({ status, membership }, online) {
  if (membership === 'declined') return 'The host declined your request.';
  if (status === 'full') return 'Every spot is taken.';
  return online ? null : 'Reconnect to join.';
}

/** The one thing this viewer can do next: join, ask, leave or cancel. */
export default function ActivityActions({ activity }) {
  const userId = useSession((session) => session.user?.id);
  const online = useOnline();
  const gate = useSignInGate();
  const step = useActivityStep(activity.id);
  const [confirming, setConfirming] = useState(false);

  if (isClosed(activity)) {
    const ending = activity.status === 'ended' ? 'has ended' : 'was cancelled';
    return <Notice tone="tip" message={`This ${activity.type} ${ending}.`} />;
  }

  const exit = EXITS[activity.host.id === userId ? 'host' : activity.membership];
  const obstacle = whyNotJoin(activity, online);
  const mustAsk = activity.visibility === 'invite' && activity.membership !== 'invited';
  return (
    <View style={styles.actions}>
      {step.error && <Notice tone="error" message={step.error.message} />}
      {exit ? (
        <>
          <Button
            label={exit.label}
            variant="secondary"
            disabled={!online}
            busy={step.isPending}
            onPress={() => setConfirming(true)}
          />
          <ConfirmSheet
            visible={confirming}
            title={exit.title}
            message={exit.message}
            confirmLabel={exit.confirmLabel}
            onClose={() => setConfirming(false)}
            onConfirm={() => {
              setConfirming(false);
              step.mutate(exit.step);
            }}
          />
        </>
      ) : (
        <>
          {obstacle && <Text variant="secondary">{obstacle}</Text>}
          <Button
            label={mustAsk ? 'Request to join' : 'Join'}
            disabled={Boolean(obstacle)}
            busy={step.isPending}
            onPress={() => gate(() => step.mutate('join'))}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
