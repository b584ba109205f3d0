import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Flex';
import { IconRow } from '@/components/ui/IconRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { Division } from '@/domain/events/competition';
import { getEntrantNoun, TEAM_FORMAT_LABELS } from '@/domain/events/labels';
import { formatFee } from '@/domain/format/money';
import { ALL_LEVELS_LABEL, formatRatingRange } from '@/domain/format/rating';
import { joinDetails } from '@/domain/format/text';
import { isOutsideSkillRange, requiresApproval } from '@/domain/roster/eligibility';
import type { Participation } from '@/domain/roster/participation';
import type { Roster } from '@/domain/roster/roster';
import { formatScoringRules } from '@/domain/scoring/describeScore';
import { describeOccupancy } from '@/utils/roster/describeTeam';
import { getNextStep } from '@/utils/roster/nextStep';

import { StepBar } from './StepBar';

interface DivisionCardProps {
  participation: Participation;
  onFinish?(): void;
}

export function DivisionCard({ participation, onFinish }: DivisionCardProps) {
  const { competition, roster, player, team } = participation;
  const { name, teamFormat, feeCents, currency, skillMin, skillMax } = competition;
  const feeUnit = feeCents > 0 ? ` / ${getEntrantNoun(teamFormat)}` : '';
  const skillRange = formatRatingRange(skillMin, skillMax);
  const isViewerLevel =
    skillRange !== ALL_LEVELS_LABEL && !isOutsideSkillRange(player, competition);

  return (
    <Card accessibilityLabel={name}>
      <Row justify="space-between" isWrapping>
        <Text variant="value">{name}</Text>
        <Text variant="value">{formatFee(feeCents, currency) + feeUnit}</Text>
      </Row>
      <Row isWrapping>
        <Pill label={TEAM_FORMAT_LABELS[teamFormat]} />
        <Pill label={skillRange} />
        {isViewerLevel && <Pill label="Your level" tone="ball" />}
        {!team && requiresApproval(player, participation) && (
          <Pill label="Needs approval" tone="warning" />
        )}
      </Row>
      {competition.type === 'division' && <FormatRows division={competition} roster={roster} />}
      <Divider />
      <StepBar step={getNextStep(participation)} competitionName={name} onFinish={onFinish} />
    </Card>
  );
}

function FormatRows({ division, roster }: { division: Division; roster: Roster }) {
  const poolsText = `pools of ${division.poolSize}, top ${division.advancePerPool} advance`;
  const poolRules = formatScoringRules(division.scoringRules);
  const bracketRules = formatScoringRules(division.eliminationScoringRules);
  return (
    <>
      <IconRow
        icon="account-group-outline"
        text={joinDetails(describeOccupancy(division, roster), poolsText)}
      />
      <IconRow icon="scoreboard-outline" text={poolRules} />
      {bracketRules !== poolRules && (
        <IconRow icon="tournament" text={`Bracket: ${bracketRules}`} />
      )}
    </>
  );
}
