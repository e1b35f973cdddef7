import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { watchConnection } from '../platform/connection';
import { useSession } from '../stores/session';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a call fails with a message instead of waiting behind a spinner.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => Boolean(error.retryable) && failures < 1,
    },
    mutations: { networkMode: 'always' },
  },
});

onlineManager.setEventListener(watchConnection);
AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

// What an account loaded is never shown to the next person; what a guest loaded may stay.
useSession.subscribe(({ user }, { user: earlier }) => {
  if (user?.id === earlier?.id) return;
  if (earlier) queryClient.resetQueries();
  else queryClient.invalidateQueries();
});
