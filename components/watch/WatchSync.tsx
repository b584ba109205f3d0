import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import type { Dispatch } from '@reduxjs/toolkit';

import { hasBothLineups, type Match } from '@/domain/matches/match';
import { buildWatchScore } from '@/domain/watch/buildWatchScore';
import type { WatchScore } from '@/domain/watch/messages';
import { useServices } from '@/context/ServicesContext';
import { useLiveScore } from '@/hooks/useLiveScore';
import { useUserId } from '@/hooks/useSession';
import { useWatchSchedule } from '@/hooks/useWatchSchedule';
import { logError } from '@/lib/logError';
import { WatchBridge } from '@/services/watch/WatchBridge';
import type { WatchLink } from '@/services/watch/WatchLink';
import { recordWatchTaps, type WatchSchedule, type WatchThunk } from '@/slices/watchThunks';
import { buildWatchContent } from '@/utils/buildWatchContent';

const SIGNED_OUT_SCHEDULE: WatchSchedule = { matches: [], isSynced: false };

const useWatchDispatch = useDispatch.withTypes<
  ((thunk: WatchThunk) => ReturnType<WatchThunk>) & Dispatch
>();

interface PublisherProps {
  bridge: WatchBridge;
  schedule: WatchSchedule;
}

/** Keeps the watch up to date and records its taps. It sits beside the navigator and draws nothing. */
export function WatchSync() {
  const { watchLink } = useServices();
  return watchLink && <BridgeHost link={watchLink} />;
}

function BridgeHost({ link }: { link: WatchLink }) {
  const isSignedIn = useUserId() !== '';
  const schedule = useWatchSchedule();
  const bridge = useMemo(() => createBridge(link), [link]);
  useEffect(() => bridge.start(), [bridge]);

  if (!isSignedIn) return <Publisher bridge={bridge} schedule={SIGNED_OUT_SCHEDULE} score={null} />;
  if (!schedule) return null;
  const [match] = schedule.matches;
  return match && hasBothLineups(match) ? (
    <LiveScorePublisher bridge={bridge} schedule={schedule} match={match} />
  ) : (
    <Publisher bridge={bridge} schedule={schedule} score={null} />
  );
}

function LiveScorePublisher({ match, ...props }: PublisherProps & { match: Match }) {
  const userId = useUserId();
  const liveScore = useLiveScore(match);
  return <Publisher {...props} score={buildWatchScore(liveScore, userId)} />;
}

function Publisher({ bridge, schedule, score }: PublisherProps & { score: WatchScore | null }) {
  const userId = useUserId();
  const dispatch = useWatchDispatch();

  useEffect(() => {
    bridge.setSource({
      content: userId === '' ? null : buildWatchContent(userId, schedule.matches, score),
      saveTaps: (taps) => dispatch(recordWatchTaps(taps, schedule)),
    });
  }, [bridge, dispatch, schedule, score, userId]);
  return null;
}

function createBridge(link: WatchLink): WatchBridge {
  const logRequestError = (error: unknown) => logError('Handling a watch request', error);
  return new WatchBridge({ link, launchId: randomUUID(), onError: logRequestError });
}
