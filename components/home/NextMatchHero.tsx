import { router } from 'expo-router';
import { useState } from 'react';

import { EnterResultSheet } from '@/components/results/EnterResultSheet';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { HOUR_MS } from '@/domain/core/durations';
import { getMatchPath, getScoreboardPath } from '@/domain/core/routes';
import { formatDuration } from '@/domain/format/duration';
import { formatRelativeDay } from '@/domain/format/instant';
import { joinDetails } from '@/domain/format/text';
import { findPlayerSide, hasBothLineups, type Match } from '@/domain/matches/match';
import { formatGames } from '@/domain/results/describeResult';
import { useNow } from '@/hooks/useNow';
import { useUserId } from '@/hooks/useSession';
import { formatCourt } from '@/utils/describeMatch';
import { formatOpponent, formatPartner } from '@/utils/formatOpponent';
import { formatVenueTime } from '@/utils/formatVenueTime';

const COUNTDOWN_WINDOW_MS = 6 * HOUR_MS;

export function NextMatchHero({ match }: { match: Match }) {
  const userId = useUserId();
  const now = useNow();
  const [isEnteringResult, setIsEnteringResult] = useState(false);

  return (
    <>
      <Hero>
        <Touchable onPress={() => router.push(getMatchPath(match.id))}>
          <Column gap="xs">
            <Pill label={describeTiming(match, userId, now)} />
            <Text variant="score">
              {joinDetails(formatVenueTime(match.scheduledAt, match.timeZone), formatCourt(match))}
            </Text>
            <Column gap="none">
              <Text variant="value">{formatOpponent(match, userId)}</Text>
              <Text variant="secondary">
                {joinDetails(match.eventName, match.roundLabel, formatPartner(match, userId))}
              </Text>
            </Column>
          </Column>
        </Touchable>
        {hasBothLineups(match) && (
          <Row isWrapping>
            <Button
              label="Keep score"
              icon="play"
              variant="ball"
              isFlexible
              onPress={() => router.push(getScoreboardPath(match.id))}
            />
            <Button
              label="Enter result"
              variant="onHero"
              isFlexible
              onPress={() => setIsEnteringResult(true)}
            />
          </Row>
        )}
      </Hero>
      <EnterResultSheet
        match={match}
        isOpen={isEnteringResult}
        onClose={() => setIsEnteringResult(false)}
      />
    </>
  );
}

function describeTiming(match: Match, userId: string, now: number): string {
  if (match.status !== 'scheduled') {
    const side = findPlayerSide(match, userId) ?? 'A';
    return joinDetails('In play', formatGames(match.gameScores, side));
  }
  const remainingMs = match.scheduledAt - now;
  if (remainingMs <= 0) return 'Next match · ready to play';
  if (remainingMs <= COUNTDOWN_WINDOW_MS) return `Next match · in ${formatDuration(remainingMs)}`;
  return `Next match · ${formatRelativeDay(match.scheduledAt, match.timeZone, now)}`;
}
