import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { deleteAccount, setShared, signIn, signOut } from '../services/account';
import { describeFailure } from '../services/api';
import { sync } from '../services/sync';
import { editsOf, useEditStore } from '../stores/editStore';
import { useLibraryStore } from '../stores/libraryStore';

// Each of these tries the server at once, and fails rather than waits when there is no signal.
const useAction = (mutationFn) => useMutation({ mutationFn, networkMode: 'always', gcTime: 0 });

const withProblem = ({ error, ...action }) => ({
  ...action,
  fieldProblems: error?.fields ?? {},
  problem: error && Object.keys(error.fields ?? {}).length === 0 ? describeFailure(error) : null,
});

export const useProfile = () => useLibraryStore((state) => state.profile);

export const useSignIn = () => withProblem(useAction(signIn));
export const useDeleteAccount = () => withProblem(useAction(deleteAccount));
export const useSharing = (id) => withProblem(useAction((isShared) => setShared(id, isShared)));

/** `{signOut, unsentCount}`: signing out discards what has not been sent. */
export function useSignOut() {
  const { ownerId, queue } = useLibraryStore();
  const editCount = useEditStore((state) => Object.keys(editsOf(ownerId, state)).length);
  return { signOut, unsentCount: editCount + queue.filter(({ type }) => type !== 'curate').length };
}

/** Takes in what other phones have done, whenever the screen comes into view. */
export function useSyncOnFocus() {
  useFocusEffect(useCallback(() => void sync(), []));
}
