import { useIsFocused } from '@react-navigation/native';

import { useActivities } from '../../api/activities';
import ActivityCard from '../activities/ActivityCard';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Notice from '../common/Notice';
import QueryView from '../common/QueryView';
import Sheet from '../common/Sheet';

/** The activities in `box`. The sheet steps aside while one of them is open, and then returns. */
export default function AreaList({ box, type, onClose }) {
  const query = useActivities({ bbox: box.join(), type });
  const isFocused = useIsFocused();
  return (
    <Sheet visible={isFocused} title="Coming up here" onClose={onClose}>
      <QueryView query={query}>
        {() =>
          query.items.length > 0 ? (
            query.items.map((activity) => <ActivityCard key={activity.id} activity={activity} />)
          ) : (
            <EmptyState
              title="Nothing planned here yet"
              message="Zoom out, or search for another place."
            />
          )
        }
      </QueryView>
      {query.isFetchNextPageError && <Notice tone="error" message={query.error.message} />}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label="Show more"
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}
