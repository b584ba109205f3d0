import compact from 'lodash/compact';
import differenceBy from 'lodash/differenceBy';
import sumBy from 'lodash/sumBy';

import { formatCount } from '@/domain/format/text';
import type { Ladder } from '@/domain/ladder/ladder';
import type { Match } from '@/domain/matches/match';
import type { Roster } from '@/domain/roster/roster';
import type { Standings } from '@/domain/standings/standings';

interface SeasonState {
  matchCounts: Pick<Standings, 'playedCount' | 'totalCount'>[];
  submittedMatches: Match[];
  disputedMatches: Match[];
  roster: Roster;
  ladder: Ladder;
}

interface ArchiveEffect {
  kind: 'kept' | 'unplayed' | 'submitted' | 'disputed' | 'unpaid';
  title: string;
  subtitle: string;
}

/** Lists, for the organizer, what archiving a season in this state does. */
export function listArchiveEffects(state: SeasonState): ArchiveEffect[] {
  const { matchCounts, submittedMatches, disputedMatches, roster, ladder } = state;
  const reportedMatches = [...submittedMatches, ...disputedMatches];
  const unplayedCount =
    sumBy(matchCounts, ({ playedCount, totalCount }) => (totalCount ?? 0) - playedCount) -
    reportedMatches.length;
  const challengeCount = differenceBy(ladder.challenges, reportedMatches, 'id').length;
  const unpaidCount = roster.teams.filter(({ status }) => status === 'awaiting_payment').length;

  return compact<ArchiveEffect>([
    {
      kind: 'kept',
      title: 'It’s archived',
      subtitle: 'Standings and results stay open to read, but can’t be changed.',
    },
    unplayedCount > 0 && {
      kind: 'unplayed',
      title: `${formatCount(unplayedCount, 'unplayed match is', 'unplayed matches are')} cancelled`,
      subtitle: 'Nobody gets a win or a loss.',
    },
    challengeCount > 0 && {
      kind: 'unplayed',
      title: `${formatCount(challengeCount, 'open challenge is', 'open challenges are')} cancelled`,
      subtitle: 'Nobody changes rungs.',
    },
    submittedMatches.length > 0 && {
      kind: 'submitted',
      title: `${formatCount(submittedMatches.length, 'unconfirmed score becomes', 'unconfirmed scores become')} final`,
      subtitle: 'The result stands as it was submitted.',
    },
    disputedMatches.length > 0 && {
      kind: 'disputed',
      title: `${formatCount(disputedMatches.length, 'disputed score')} won’t count`,
      subtitle: 'To keep a result, settle it under Disputes first.',
    },
    unpaidCount > 0 && {
      kind: 'unpaid',
      title: `${formatCount(unpaidCount, 'unpaid fee is', 'unpaid fees are')} dropped`,
      subtitle:
        'Card payments are refunded, and you hand back any cash. Your other payouts carry on.',
    },
  ]);
}
