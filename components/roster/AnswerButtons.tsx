import { useContext } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { ConfirmOptions } from '@/context/ConfirmContext';
import { OnHeroContext } from '@/context/ThemeContext';
import { useConfirm } from '@/hooks/useConfirm';

interface AnswerButtonsProps {
  /** Completes the accessibility labels, as in "Accept the spot". */
  subject: string;
  acceptLabel?: string;
  size?: 'regular' | 'small';
  declineConfirmation: Pick<ConfirmOptions, 'title' | 'message'>;
  isAccepting: boolean;
  isDeclining: boolean;
  onAccept(): void;
  /** Called only after the user confirms. */
  onDecline(): void;
}

/** The Decline and Accept buttons of an invite or a sign-up. */
export function AnswerButtons({
  subject,
  acceptLabel = 'Accept',
  size = 'regular',
  declineConfirmation,
  isAccepting,
  isDeclining,
  onAccept,
  onDecline,
}: AnswerButtonsProps) {
  const confirm = useConfirm();
  const isOnHero = useContext(OnHeroContext);

  async function confirmDecline() {
    const options = { ...declineConfirmation, confirmLabel: 'Decline', isDestructive: true };
    if (await confirm(options)) onDecline();
  }

  return (
    <ButtonRow>
      <Button
        label="Decline"
        accessibilityLabel={`Decline ${subject}`}
        variant={isOnHero ? 'onHero' : 'outline'}
        size={size}
        isFlexible
        isLoading={isDeclining}
        onPress={confirmDecline}
      />
      <Button
        label={acceptLabel}
        accessibilityLabel={`${acceptLabel} ${subject}`}
        icon={size === 'regular' ? 'check' : undefined}
        variant={isOnHero ? 'ball' : 'primary'}
        size={size}
        isFlexible
        isLoading={isAccepting}
        onPress={onAccept}
      />
    </ButtonRow>
  );
}
