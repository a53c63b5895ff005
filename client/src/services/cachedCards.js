/** The cards inside stored replies. */
import { keepCards, useKeptCardStore } from '../stores/keptCardStore';
import { queryClient } from './queryCache';

const LIST_PATHS = ['/feed', '/experiences'];

const cardsIn = (reply) =>
  [
    reply.items ?? [],
    reply.similar ?? [],
    reply.nearby ?? [],
    ...Object.values(reply.rails ?? {}),
  ].flat();

/** Every listed card on the phone. Where one is there twice, the later is the newer. */
export const cachedCards = () => [
  ...Object.values(useKeptCardStore.getState()).filter((card) => !card.isArchived),
  ...queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey, state }) => LIST_PATHS.includes(queryKey[0]) && state.data })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap(({ state }) => state.data.pages)
    .flatMap(cardsIn),
];

/** Puts the server's new count on every copy of a card, without fetching the lists again. */
export function showThumbsCount(id, thumbsCount) {
  const recount = (key, value) =>
    value?.id === id && 'thumbsCount' in value ? { ...value, thumbsCount } : value;
  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    const json = JSON.stringify(state.data);
    if (json?.includes(id))
      queryClient.setQueryData(queryKey, JSON.parse(json, recount), {
        updatedAt: state.dataUpdatedAt,
      });
  }
  const kept = useKeptCardStore.getState()[id];
  if (kept) keepCards([{ ...kept, thumbsCount }]);
}
