import sortBy from 'lodash/sortBy';
import { Fragment } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatTimeLeft } from '@/domain/format/duration';
import { joinDetails } from '@/domain/format/text';
import type { Challenge } from '@/domain/ladder/challenge';
import { ladderCommands } from '@/domain/ladder/commands';
import type { LadderContext } from '@/domain/ladder/ladder';
import { findTeam } from '@/domain/roster/roster';
import { useCommand } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { describeChallengeStage } from '@/utils/ladder/describeChallenge';

/** An organizer's list of the open challenges, earliest deadline first. */
export function OpenChallenges({ context }: { context: LadderContext }) {
  const challenges = sortBy(context.ladder.challenges, 'deadline');
  return (
    <>
      <SectionHeader title="Open challenges" />
      <Card>
        {challenges.length === 0 && (
          <ListRow
            icon="stairs-up"
            tone="neutral"
            title="None right now"
            subtitle="Players start them under Standings."
          />
        )}
        {challenges.map((challenge, index) => (
          <Fragment key={challenge.id}>
            {index > 0 && <Divider />}
            <ChallengeRow context={context} challenge={challenge} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

function ChallengeRow({ context, challenge }: { context: LadderContext; challenge: Challenge }) {
  const { competition, roster, now } = context;
  const confirm = useConfirm();
  const { run, isRunning } = useCommand(ladderCommands.cancelChallenge);
  const title = [challenge.sideA, challenge.sideB]
    .map((teamId) => findTeam(roster, teamId)?.name)
    .join(' vs ');
  const timeLeft = formatTimeLeft(challenge.deadline, now);

  async function confirmAndCancel() {
    const matchWarning = challenge.hasMatch ? ' Their match and any score are removed.' : '';
    const isConfirmed = await confirm({
      title: 'Cancel this challenge?',
      message: `${title}: nobody moves, and we’ll tell both sides.${matchWarning}`,
      confirmLabel: 'Cancel challenge',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await run({ seasonId: competition.id, challengeId: challenge.id });
  }

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(describeChallengeStage(challenge), timeLeft)}
      action={
        <Button
          label="Cancel"
          accessibilityLabel={`Cancel ${title}`}
          variant="outline"
          size="small"
          isLoading={isRunning}
          onPress={confirmAndCancel}
        />
      }
    />
  );
}
