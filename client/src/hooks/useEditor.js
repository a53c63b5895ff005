import { EXPERIENCE_LIMITS } from '@local-experiences/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { describeFailure, isRetryable } from '../services/api';
import { callAsMember } from '../services/memberCall';
import { pickPhotos } from '../services/pickPhotos';
import { sendQueue } from '../services/sync';
import { dropEdit, editsOf, updateEdit, useEditStore } from '../stores/editStore';
import { changeLibrary, dropChanges, useLibraryStore } from '../stores/libraryStore';
import { showNotice } from '../stores/noticeStore';
import { readForm, toForm } from '../utils/editorForm';
import useIsOffline from './useIsOffline';

const fetchItem = (id) => callAsMember('GET', `/curator/experiences/${encodeURIComponent(id)}`);

const listedItem = (queryClient, id) =>
  queryClient
    .getQueriesData({ queryKey: ['curator', 'list'] })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .filter((item) => item.id === id)
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))[0];

const toEdit = (item) => ({
  form: toForm(item),
  status: item?.status ?? 'draft',
  updatedAt: item?.updatedAt,
  revision: 0,
  fileKeys: [],
});

/** One experience's form. From its first change until the server has it, it is kept on the phone. */
export default function useEditor(id, isNew) {
  const queryClient = useQueryClient();
  const curatorId = useLibraryStore((state) => state.ownerId);
  const kept = useEditStore((state) => editsOf(curatorId, state)[id]);
  const result = useQuery({
    queryKey: ['curator', 'item', id],
    queryFn: () => fetchItem(id),
    placeholderData: () => listedItem(queryClient, id),
    enabled: !isNew && !kept,
    staleTime: 0,
    gcTime: 0,
  });
  const item = result.data ?? listedItem(queryClient, id);
  const untouched = useMemo(() => (isNew || item ? toEdit(item) : null), [isNew, item]);
  const latest = () => editsOf(curatorId)[id] ?? untouched;
  const update = (change) => updateEdit(curatorId, id, { ...latest(), ...change });

  function change(fields) {
    const { form, revision, error } = latest();
    const unmended = Object.entries(error?.fields ?? {}).filter(([name]) => !(name in fields));
    update({
      form: { ...form, ...fields },
      revision: revision + 1,
      error: error && { ...error, fields: Object.fromEntries(unmended) },
    });
  }

  async function addPhotos() {
    const { fileKeys, problem } = await pickPhotos(
      EXPERIENCE_LIMITS.photos - latest().form.photos.length,
    ).catch(() => ({
      fileKeys: [],
      problem: 'That file could not be opened. A photo must be a JPEG, PNG or WebP.',
    }));
    if (problem) update({ error: { fields: { photo: problem } } });
    if (fileKeys.length === 0) return;
    update({ fileKeys: [...latest().fileKeys, ...fileKeys] });
    change({ photos: [...latest().form.photos, ...fileKeys.map((fileKey) => ({ fileKey }))] });
  }

  /** Saves, then takes `action`, or the one that is still waiting. Resolves to 'sent', 'queued' or 'refused'. */
  async function submit(action = latest().action) {
    const { form, status, revision } = latest();
    const { fields, problems } = readForm(form, action === 'publish' || status === 'published');
    const [message] = Object.values(problems);
    update({ error: message && { message, fields: problems } });
    if (message) return 'refused';
    update({ action, revision: revision + 1 });

    // The change at the head may be on its way, and must finish to learn the item's new updatedAt.
    dropChanges((waiting, place) => place > 0 && waiting.id === id);
    changeLibrary({
      type: 'curate',
      curatorId,
      id,
      fields,
      photos: form.photos,
      removedPhotos: form.removedPhotos,
      revision: revision + 1,
    });
    await sendQueue();
    if (editsOf(curatorId)[id]?.error) return 'refused';
    return useLibraryStore.getState().queue.some((waiting) => waiting.id === id)
      ? 'queued'
      : 'sent';
  }

  return {
    edit: kept ?? untouched,
    hasChanges: Boolean(kept),
    isMissing: Boolean(result.error?.status) && !isRetryable(result.error),
    hasFailed: useIsOffline(result) || result.isError,
    refresh: result.refetch,
    change,
    addPhotos,
    submit,
    discard() {
      dropChanges((waiting) => waiting.id === id);
      dropEdit(curatorId, id);
    },
    /** After a 409, makes the next save replace the other person's edit. */
    rebase: () =>
      fetchItem(id).then(
        ({ updatedAt, status }) => update({ updatedAt, status, error: null }),
        (error) => showNotice(describeFailure(error)),
      ),
  };
}
