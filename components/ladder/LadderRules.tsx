import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { DAYS_TO_ACCEPT, DAYS_TO_PLAY } from '@/domain/ladder/challenge';
import { MAX_CHALLENGE_RUNGS } from '@/domain/ladder/eligibility';

export function LadderRules() {
  return (
    <>
      <SectionHeader title="How it works" />
      <Card>
        <IconRow
          icon="swap-vertical"
          text={`Challenge up to ${MAX_CHALLENGE_RUNGS} rungs above you, one challenge at a time. Win, and you swap places.`}
        />
        <IconRow
          icon="timer-outline"
          text={`You get ${DAYS_TO_ACCEPT} days to accept, then ${DAYS_TO_PLAY} days to agree a time and play.`}
        />
        <IconRow icon="flag-outline" text="Declining or not answering is a forfeit." />
        <IconRow icon="account-plus-outline" text="Newcomers start on the bottom rung." />
      </Card>
    </>
  );
}
