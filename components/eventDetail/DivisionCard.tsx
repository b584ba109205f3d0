import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Flex';
import { IconRow } from '@/components/ui/IconRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { Division } from '@/domain/events/competition';
import { getEntrantNoun, TEAM_FORMAT_LABELS } from '@/domain/events/labels';
import { formatFee } from '@/domain/format/money';
import { formatRatingRange } from '@/domain/format/rating';
import { joinDetails } from '@/domain/format/text';
import { isOutsideSkillRange } from '@/domain/roster/eligibility';
import type { Participation } from '@/domain/roster/participation';
import type { ScoringRules } from '@/domain/scoring/scoringRules';
import { describeMatchLength } from '@/utils/describeEventTerms';
import { describeOccupancy } from '@/utils/roster/describeTeam';
import { getNextStep } from '@/utils/roster/nextStep';

import { StepBar } from './StepBar';

interface DivisionCardProps {
  participation: Participation;
  onFinish?(): void;
}

export function DivisionCard({ participation, onFinish }: DivisionCardProps) {
  const { competition, roster, player } = participation;
  const { name, teamFormat, feeCents, currency, skillMin, skillMax } = competition;
  const feeUnit = feeCents > 0 ? ` / ${getEntrantNoun(teamFormat)}` : '';

  return (
    <Card accessibilityLabel={name}>
      <Row justify="space-between" isWrapping>
        <Text variant="value">{name}</Text>
        <Text variant="value">{formatFee(feeCents, currency) + feeUnit}</Text>
      </Row>
      <Row isWrapping>
        <Pill label={TEAM_FORMAT_LABELS[teamFormat]} />
        <Pill label={formatRatingRange(skillMin, skillMax)} />
        <Pill label={describeOccupancy(competition, roster)} />
        {!isOutsideSkillRange(player, competition) && <Pill label="Your level" tone="ball" />}
      </Row>
      {competition.type === 'division' && <StageRows division={competition} />}
      <Divider />
      <StepBar step={getNextStep(participation)} competitionName={name} onFinish={onFinish} />
    </Card>
  );
}

function StageRows({ division }: { division: Division }) {
  const { poolSize, advancePerPool, scoringRules, eliminationScoringRules } = division;
  return (
    <>
      <IconRow icon="table" text={describeStage(`Pools of ${poolSize}`, scoringRules)} />
      <IconRow
        icon="tournament"
        text={describeStage(`Top ${advancePerPool} to the bracket`, eliminationScoringRules)}
      />
    </>
  );
}

function describeStage(stageText: string, rules: ScoringRules): string {
  const isRallyScoring = rules.scoringSystem === 'rally';
  return joinDetails(stageText, describeMatchLength(rules), isRallyScoring && 'Rally scoring');
}
