import { router } from 'expo-router';
import { useState } from 'react';

import { SequenceComparison } from '@/components/scoring/SequenceComparison';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { getMatchPath } from '@/domain/core/routes';
import { formatDate } from '@/domain/format/instant';
import { joinDetails } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { formatMatchTitle } from '@/domain/results/describeResult';
import type { Game } from '@/domain/scoring/scoringRules';
import { useOrganizerResults } from '@/hooks/useOrganizerResults';
import { formatCourt } from '@/utils/describeMatch';

import { FinalResultSheet } from './FinalResultSheet';
import { SubmissionComparison } from './SubmissionComparison';

/** A disputed match as its organizer sees it: the evidence, and the ways to settle it. */
export function DisputeCard({ match }: { match: Match }) {
  const { confirmAndSaveFinal, isSaving } = useOrganizerResults(match);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [chosenGames, setChosenGames] = useState<Game[]>();

  // A sequence may stop short of the final score, so it opens in the form.
  function openSheet(games?: Game[]) {
    setChosenGames(games);
    setIsSheetOpen(true);
  }

  return (
    <Card railTone="danger" accessibilityLabel={`Disputed: ${formatMatchTitle(match)}`}>
      <ListRow
        title={formatMatchTitle(match)}
        subtitle={joinDetails(
          match.divisionId ? match.competitionName : formatDate(match.scheduledAt, match.timeZone),
          formatCourt(match),
          match.roundLabel,
        )}
        onPress={() => router.push(getMatchPath(match.id))}
      />
      <SubmissionComparison match={match} onSelect={confirmAndSaveFinal} />
      {match.hasSequenceConflict && <SequenceComparison match={match} onSelectGames={openSheet} />}
      <Button
        label="Set final score"
        variant="outline"
        size="small"
        isLoading={isSaving}
        onPress={() => openSheet()}
      />
      <FinalResultSheet
        match={match}
        initialResult={chosenGames && { games: chosenGames, concession: null }}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
