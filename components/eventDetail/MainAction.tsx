import { useState } from 'react';

import { GuestInviteAnswer } from '@/components/guests/GuestInviteAnswer';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { useExitPrivateEvent } from '@/hooks/useExitPrivateEvent';
import type { EventParticipations } from '@/hooks/useParticipations';
import { useMyGuestInvites } from '@/slices/guestsApi';
import { getMainStep } from '@/utils/roster/nextStep';

import { DivisionCard } from './DivisionCard';
import { StepBar } from './StepBar';

export function MainAction({ participations }: Pick<EventParticipations, 'participations'>) {
  const [isChoosingDivision, setIsChoosingDivision] = useState(false);
  const closeSheet = () => setIsChoosingDivision(false);
  const [{ event }] = participations;
  const guestInvite = useMyGuestInvites().data?.find(({ eventId }) => eventId === event.id);
  const exitPrivateEvent = useExitPrivateEvent(event, guestInvite?.guestId ?? null);

  // The answer replaces Join, which would enter the viewer a second time beside their guest spot.
  if (guestInvite) return <GuestInviteAnswer invite={guestInvite} onDeclined={exitPrivateEvent} />;

  return (
    <>
      <StepBar
        step={getMainStep(participations)}
        onChooseDivision={() => setIsChoosingDivision(true)}
      />
      <Sheet
        isOpen={isChoosingDivision}
        onClose={closeSheet}
        title="Choose a division"
        subtitle="You can enter more than one."
      >
        {participations.map((participation) => (
          <DivisionCard
            key={participation.competition.id}
            participation={participation}
            onFinish={closeSheet}
          />
        ))}
      </Sheet>
    </>
  );
}
