import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { ActionSheet } from '@/components/ui/overlay/ActionSheet';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { HUE_BY_FORMAT } from '@/constants/theme';
import { formatTimeLeft } from '@/domain/format/duration';
import { findChallengeTurn } from '@/domain/ladder/challengeTurn';
import {
  findChallengeRefusal,
  findSeasonRefusal,
  findTeamRefusal,
} from '@/domain/ladder/eligibility';
import type { LadderContext } from '@/domain/ladder/ladder';
import { getRung } from '@/domain/ladder/rungs';
import type { Team } from '@/domain/roster/team';
import { listRungItems } from '@/utils/ladder/listRungItems';

import { ChallengePanel } from './ChallengePanel';
import type { ChallengeSender } from './useSendChallenge';

interface OwnRungHeroProps {
  context: LadderContext;
  team: Team;
  challengeSender: ChallengeSender;
}

/** The viewer's rung, with their open challenge or the way to start one. */
export function OwnRungHero(props: OwnRungHeroProps) {
  const { context, team } = props;
  const { ladder, now } = context;
  const turn = findChallengeTurn(ladder, team.id);
  const deadline = turn?.challenge.deadline ?? now;

  return (
    <Hero hue={HUE_BY_FORMAT.ladder}>
      <Row isWrapping>
        <Pill label={turn ? 'Open challenge' : 'Your place'} />
        {deadline > now && <Pill label={formatTimeLeft(deadline, now)} icon="clock-outline" />}
      </Row>
      <Text variant="score">
        Rung {getRung(ladder.rungs, team.id)} of {ladder.rungs.teamIds.length}
      </Text>
      {turn ? <ChallengePanel context={context} turn={turn} /> : <ChallengePrompt {...props} />}
    </Hero>
  );
}

function ChallengePrompt({ context, team, challengeSender }: OwnRungHeroProps) {
  const [isChoosing, setIsChoosing] = useState(false);
  const defenders = listRungItems(context).filter(
    (item) => !findChallengeRefusal(context, team, item.team),
  );
  const [highestDefender] = defenders;
  if (!highestDefender) return <Text>{explainNoDefenders(context, team)}</Text>;

  return (
    <>
      <Text>One win could take you to rung {highestDefender.rung}.</Text>
      <Button
        label="Challenge someone"
        icon="arrow-up-bold"
        variant="ball"
        isLoading={challengeSender.isSending}
        onPress={() => setIsChoosing(true)}
      />
      <ActionSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title="Who will you challenge?"
        actions={defenders.map((defender) => ({
          label: `Rung ${defender.rung}: ${defender.team.name}`,
          icon: 'arrow-up-bold',
          onPress: () => challengeSender.confirmAndSend(defender),
        }))}
      />
    </>
  );
}

function explainNoDefenders(context: LadderContext, team: Team): string {
  const refusal = findSeasonRefusal(context) ?? findTeamRefusal(context, team);
  if (refusal) return refusal;
  return getRung(context.ladder.rungs, team.id) === 1
    ? 'You’re on top. We’ll tell you when someone challenges you.'
    : 'Nobody within reach is free right now. Check back soon.';
}
