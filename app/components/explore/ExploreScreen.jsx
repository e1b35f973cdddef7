import { useState } from 'react';
import { View } from 'react-native';

import ExploreFilters from './ExploreFilters';
import Shortcuts from './Shortcuts';
import { useArea } from './useArea';
import { useActivities } from '../../api/activities';
import { useSession } from '../../stores/session';
import ActivityCard from '../activities/ActivityCard';
import { useSignInGate } from '../auth/useSignInGate';
import EmptyState from '../common/EmptyState';
import PagedList from '../common/PagedList';
import Screen from '../common/Screen';
import Text from '../common/Text';

export default function ExploreScreen({ navigation }) {
  const name = useSession((session) => session.user?.name);
  const gate = useSignInGate();
  const area = useArea();
  const [type, setType] = useState();
  const activities = useActivities({ ...area.params, type });
  const create = () => gate(() => navigation.navigate('CreateActivity'));

  const header = (
    <>
      <Text variant="headline">{`Hi ${name || 'traveller'},\nwhere to next?`}</Text>
      <Shortcuts
        onCreate={create}
        onOpenMine={() => gate(() => navigation.navigate('MyActivities'))}
      />
      <View>
        <Text variant="title">Coming up</Text>
        <Text variant="secondary">{area.caption}</Text>
      </View>
      <ExploreFilters area={area} type={type} onType={setType} />
    </>
  );
  const wayOut =
    area.mode === 'anywhere'
      ? { actionLabel: 'Create an activity', onAction: create }
      : { actionLabel: 'Look worldwide', onAction: area.chooseAnywhere };

  return (
    <Screen scroll={false}>
      <PagedList
        query={activities}
        header={header}
        renderItem={({ item }) => <ActivityCard activity={item} />}
        empty={
          <EmptyState
            title={type ? `No ${type}s here yet` : 'Nothing planned here yet'}
            message="Host the first one, and other travellers can join you."
            {...wayOut}
          />
        }
      />
    </Screen>
  );
}
