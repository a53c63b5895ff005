import { useEffect } from 'react';
import { startBackgroundWork } from '../services/background';
import { useStorageStatus } from '../stores/persistedStore';

/** `{isReady, problem}`. Once the phone's stores have opened, syncing starts. */
export default function useStartUp() {
  const { problem, storesLoading } = useStorageStatus();
  const isReady = storesLoading === 0 && !problem;
  useEffect(() => (isReady ? startBackgroundWork() : undefined), [isReady]);
  return { isReady, problem };
}
