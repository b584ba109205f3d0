import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { getMatchPath } from '@/domain/core/routes';
import { isProposalExpired } from '@/domain/ladder/challenge';
import type { ChallengeTurn } from '@/domain/ladder/challengeTurn';
import { ladderCommands } from '@/domain/ladder/commands';
import { useCommand } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';

interface ChallengeButtonsProps {
  turn: ChallengeTurn;
  now: number;
  /** False once the match has started. */
  isMovable: boolean;
  onPropose(): void;
}

interface ChallengeReference {
  seasonId: string;
  challengeId: string;
}

const PRIMARY = { variant: 'ball', isFlexible: true } as const;
const SECONDARY = { variant: 'onHero', isFlexible: true } as const;

export function ChallengeButtons(props: ChallengeButtonsProps) {
  const { seasonId, challenge, step } = props.turn;
  switch (step) {
    case 'answer':
      return <AnswerButtons seasonId={seasonId} challengeId={challenge.id} />;
    case 'await_answer':
      return <WithdrawButton seasonId={seasonId} challengeId={challenge.id} />;
    case 'propose_time':
      return <Button {...PRIMARY} label="Suggest a time" onPress={props.onPropose} />;
    case 'review_time':
    case 'await_time':
      return <ProposalButtons {...props} />;
    case 'play':
      return (
        <>
          <Button
            {...PRIMARY}
            label="Open match"
            onPress={() => router.push(getMatchPath(challenge.id))}
          />
          {props.isMovable && (
            <Button {...SECONDARY} label="Change time" onPress={props.onPropose} />
          )}
        </>
      );
  }
}

function AnswerButtons(reference: ChallengeReference) {
  const confirm = useConfirm();
  const accept = useCommand(ladderCommands.acceptChallenge);
  const decline = useCommand(ladderCommands.declineChallenge);

  async function confirmAndDecline() {
    const isConfirmed = await confirm({
      title: 'Decline this challenge?',
      message: 'It counts as a forfeit: you take a loss, and the challenger takes your rung.',
      confirmLabel: 'Decline and forfeit',
      isDestructive: true,
    });
    if (isConfirmed) await decline.run(reference);
  }

  return (
    <>
      <Button
        {...PRIMARY}
        label="Accept challenge"
        isLoading={accept.isRunning}
        onPress={() => accept.run(reference)}
      />
      <Button
        {...SECONDARY}
        label="Decline"
        isLoading={decline.isRunning}
        onPress={confirmAndDecline}
      />
    </>
  );
}

function WithdrawButton(reference: ChallengeReference) {
  const confirm = useConfirm();
  const { run, isRunning } = useCommand(ladderCommands.cancelChallenge);

  async function confirmAndWithdraw() {
    const isConfirmed = await confirm({
      title: 'Take back your challenge?',
      message: 'Nobody moves, and you can challenge again.',
      confirmLabel: 'Take it back',
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) await run(reference);
  }

  return (
    <Button
      {...SECONDARY}
      label="Take back challenge"
      isLoading={isRunning}
      onPress={confirmAndWithdraw}
    />
  );
}

function ProposalButtons({ turn, now, onPropose }: ChallengeButtonsProps) {
  const { id: challengeId, proposal, hasMatch } = turn.challenge;
  const reference = { seasonId: turn.seasonId, challengeId };
  const accept = useCommand(ladderCommands.acceptTime);
  const keep = useCommand(ladderCommands.keepAgreedTime);
  const isAcceptable = proposal && turn.step === 'review_time' && !isProposalExpired(proposal, now);

  return (
    <>
      {isAcceptable && (
        <Button
          {...PRIMARY}
          label="Accept time"
          isLoading={accept.isRunning}
          onPress={() =>
            accept.run({ ...reference, scheduledAt: proposal.scheduledAt, court: proposal.court })
          }
        />
      )}
      <Button {...SECONDARY} label="Suggest another" onPress={onPropose} />
      {hasMatch && (
        <Button
          {...SECONDARY}
          label="Keep the agreed time"
          isLoading={keep.isRunning}
          onPress={() => keep.run(reference)}
        />
      )}
    </>
  );
}
