import { libraryOf, useLibraryStore } from '../stores/libraryStore';

/** The server's count, with this member's tap added while it is on its way. */
export default function useThumbsCount({ id, thumbsCount }) {
  const waiting = useLibraryStore(
    (state) => libraryOf(state).thumbs.includes(id) - state.base.thumbs.includes(id),
  );
  return Math.max(0, thumbsCount + waiting);
}
