import sortBy from 'lodash/sortBy';

import { MatchRow } from '@/components/match/MatchRow';
import { Column } from '@/components/ui/Flex';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Match } from '@/domain/matches/match';
import { getRoundHeading } from '@/domain/tournaments/bracketNodes';

/** The bracket round by round, which suits a screen reader and large text. */
export function BracketList({ matches }: { matches: Match[] }) {
  const orderedMatches = sortBy(matches, ['round', 'bracketSlot']);
  return (
    <ScreenList
      data={orderedMatches}
      keyExtractor={({ id }) => id}
      renderItem={({ item: match, index }) => (
        <Column>
          {match.bracketSlot !== null &&
            match.roundLabel !== orderedMatches[index - 1]?.roundLabel && (
              <SectionHeader title={getRoundHeading(match.bracketSlot)} />
            )}
          <MatchRow match={match} />
        </Column>
      )}
    />
  );
}
