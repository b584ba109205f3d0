import {
  MAX_TAPS_PER_REQUEST,
  PROTOCOL_VERSION,
  watchSnapshotSchema,
  type TapReceipt,
  type WatchRequest,
  type WatchScore,
  type WatchSnapshot,
  type WatchTap,
} from '@/domain/watch/messages';

export const SYNC_INTERVAL_MS = 3000;

interface WatchModelOptions {
  send(requestJson: string): void;
  createId(): string;
}

/** The watch's side of the protocol. It mirrors targets/watch/WatchModel.swift. */
export class WatchModel {
  snapshot: WatchSnapshot | null = null;
  rejectedTapCount = 0;
  isScoreOpen = false;
  isTakingOver = false;
  private queuedTaps: WatchTap[] = [];

  constructor(private readonly options: WatchModelOptions) {}

  get score(): WatchScore | null {
    return this.snapshot?.content?.score ?? null;
  }

  /** Another account's taps stay queued until it signs in again. */
  get pendingTaps(): WatchTap[] {
    return this.queuedTaps.filter(({ userId }) => userId === this.snapshot?.content?.userId);
  }

  recordTap(action: WatchTap['action']): void {
    const content = this.snapshot?.content;
    if (!content?.score) return;
    const { matchId, attempt } = content.score;
    const tapId = this.options.createId();
    this.queuedTaps.push({ tapId, userId: content.userId, matchId, attempt, action });
    this.sendRequest();
  }

  sendRequest(): void {
    const taps = this.pendingTaps.slice(0, MAX_TAPS_PER_REQUEST);
    const request: WatchRequest = { version: PROTOCOL_VERSION, taps };
    this.options.send(JSON.stringify(request));
  }

  receiveSnapshot(snapshotJson: string): void {
    const snapshot = watchSnapshotSchema.parse(JSON.parse(snapshotJson));
    const isStale =
      snapshot.launchId === this.snapshot?.launchId && snapshot.revision <= this.snapshot.revision;
    if (isStale) return;

    const previousScore = this.score;
    this.snapshot = snapshot;
    this.applyReceipt(snapshot.receipt);
    this.updateNavigation(previousScore);
  }

  private applyReceipt({ savedTapIds, rejectedTapIds }: TapReceipt): void {
    const unsavedTaps = this.queuedTaps.filter(({ tapId }) => !savedTapIds.includes(tapId));
    this.queuedTaps = unsavedTaps.filter(({ tapId }) => !rejectedTapIds.includes(tapId));
    this.rejectedTapCount += unsavedTaps.length - this.queuedTaps.length;
  }

  private updateNavigation(previousScore: WatchScore | null): void {
    const { score } = this;
    const isSameMatch = score?.matchId === previousScore?.matchId;
    if (!isSameMatch || score?.isInPlay !== previousScore?.isInPlay) {
      this.isScoreOpen = score?.isInPlay ?? false;
    }
    if (!isSameMatch || !score?.isScoredElsewhere) this.isTakingOver = false;
  }
}
