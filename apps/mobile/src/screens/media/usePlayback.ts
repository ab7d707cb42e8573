import { useFocusEffect } from '@react-navigation/native';
import type { MediaAsset } from '@slatebook/contracts';
import { useCallback, useId, useRef, useState } from 'react';
import { create } from 'zustand';

import { fetchMediaAsset } from '../../api/media-api';

type PlaybackState =
  | { status: 'idle' | 'refreshing' | 'failed' }
  | { status: 'playing'; url: string; startSeconds: number };

const IDLE_STATE: PlaybackState = { status: 'idle' };

/** Only one player is active at a time. */
const useActivePlayerStore = create<{ playerId: string | null }>(() => ({ playerId: null }));

/** The playing URL is held in state, so a change to `asset.url` does not restart playback. */
export function usePlayback(asset: MediaAsset) {
  const playerId = useId();
  const isActive = useActivePlayerStore((store) => store.playerId === playerId);
  const [state, setState] = useState(IDLE_STATE);
  const positionSecondsRef = useRef(0);

  // A screen stays mounted in a background tab, where its video must not keep playing.
  useFocusEffect(
    useCallback(
      () => () => {
        if (useActivePlayerStore.getState().playerId === playerId) {
          useActivePlayerStore.setState({ playerId: null });
        }
      },
      [playerId],
    ),
  );

  function playUrl(url: string): void {
    setState({ status: 'playing', url, startSeconds: positionSecondsRef.current });
  }

  /** Resumes with a newly signed URL. If it equals `failedUrl`, expiry was not the cause. */
  async function resumeWithNewUrl(failedUrl?: string): Promise<void> {
    setState({ status: 'refreshing' });
    const refetchedAsset = await fetchMediaAsset(asset.id).catch(() => undefined);
    if (refetchedAsset?.url && refetchedAsset.url !== failedUrl) playUrl(refetchedAsset.url);
    else setState({ status: 'failed' });
  }

  function startPlayback(): void {
    positionSecondsRef.current = 0;
    useActivePlayerStore.setState({ playerId });
    if (asset.url) playUrl(asset.url);
    else void resumeWithNewUrl();
  }

  function recordPosition(seconds: number): void {
    positionSecondsRef.current = seconds;
  }

  return { state: isActive ? state : IDLE_STATE, startPlayback, resumeWithNewUrl, recordPosition };
}
