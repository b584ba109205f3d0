import countBy from 'lodash/countBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import { MINUTE_MS } from '@/domain/core/durations';
import { timestampSchema } from '@/domain/core/fieldSchemas';
import type { Tournament } from '@/domain/events/event';
import type { Match } from '@/domain/matches/match';
import { listUnpaidTeamIds } from '@/domain/roster/holds';
import { buildPreview, previewSchema } from '@/domain/schedule/preview';

import { getRoundLabel, listBracketNodes } from './bracketNodes';
import type { PoolDraw } from './planPools';

/** The inherited fields measure pool play alone. */
export const drawPreviewSchema = previewSchema.extend({
  /** An estimate that starts every bracket when the last pool ends. */
  finalsEndAt: timestampSchema,
  unpaidTeamCount: z.int(),
  rosterRevision: z.int(),
});
export type DrawPreview = z.infer<typeof drawPreviewSchema>;

export function buildDrawPreview(
  event: Tournament,
  draws: PoolDraw[],
  matches: Match[],
): DrawPreview {
  const preview = buildPreview(matches, []);
  if (!preview) throw new RangeError('matches must not be empty');
  const eliminationMs =
    countEliminationSlots(draws, event.courtCount) * event.slotMinutes * MINUTE_MS;
  return {
    ...preview,
    finalsEndAt: preview.endsAt + eliminationMs,
    unpaidTeamCount: sumBy(draws, ({ roster }) => listUnpaidTeamIds(roster).length),
    rosterRevision: sumRosterRevisions(draws),
  };
}

/** Revisions only grow, so the sum changes whenever any of the rosters does. */
export function sumRosterRevisions(draws: PoolDraw[]): number {
  return sumBy(draws, ({ roster }) => roster.revision);
}

function countEliminationSlots(draws: PoolDraw[], courtCount: number): number {
  const nodes = draws.flatMap(({ division: { hasBronzeMatch }, pools, advancePerPool }) =>
    listBracketNodes({ seeds: range(pools.length * advancePerPool), hasBronzeMatch }),
  );
  const matchCountsByRound = countBy(nodes, ({ slot }) => getRoundLabel(slot));
  return sumBy(Object.values(matchCountsByRound), (count) => Math.ceil(count / courtCount));
}
