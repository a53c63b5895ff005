import { HOUR_MS, WEEK_MS } from '@local-experiences/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, onlineManager } from '@tanstack/react-query';
import { serverUrl } from './api';

// Android's storage fails on values of about 2 MB.
const MOST_STORED_CHARACTERS = 700_000;
const MOST_STORED_PAGES = 3;
const STORED_QUERIES = ['/feed', '/browse', 'detail'];

// Left alone, NetInfo polls a Google host. Failed calls tell us when the server is out of reach.
NetInfo.configure({
  reachabilityUrl: serverUrl('/api/v1/health'),
  reachabilityShouldRun: () => false,
});
onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
);

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: WEEK_MS,
      staleTime: 60_000,
      // With patchy signal the phone never reports a reconnection, so a failed call is tried again.
      refetchInterval: ({ state }) => Boolean(state.error && !state.error.status) && 15_000,
      // Coming back to the app must not spend data on lists that are minutes old.
      refetchOnWindowFocus: ({ state }) => Date.now() - state.dataUpdatedAt > HOUR_MS,
      networkMode: 'offlineFirst',
      retry: (failures, error) => !error.status && failures < 1,
    },
  },
});

function withFirstPages(query) {
  const { pages, pageParams } = query.state.data;
  if (!pages) return query;
  const data = {
    pages: pages.slice(0, MOST_STORED_PAGES),
    pageParams: pageParams.slice(0, MOST_STORED_PAGES),
  };
  return { ...query, state: { ...query.state, data } };
}

/** Keeps the newest replies that fit. */
function serialize(client) {
  let room = MOST_STORED_CHARACTERS;
  const queries = client.clientState.queries
    .map(withFirstPages)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => (room -= JSON.stringify(query).length) > 0);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const persistOptions = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'query-cache', serialize }),
  maxAge: Infinity,
  buster: '1',
  // A reply stays stored when its refresh fails, which is when it is needed.
  dehydrateOptions: {
    shouldDehydrateQuery: ({ queryKey, state }) =>
      state.data !== undefined && STORED_QUERIES.includes(queryKey[0]),
  },
};
