import { useState } from 'react';

import { Sheet } from '@/components/ui/overlay/Sheet';
import type { EventParticipations } from '@/hooks/useParticipations';
import { getMainStep } from '@/utils/roster/nextStep';

import { DivisionCard } from './DivisionCard';
import { StepBar } from './StepBar';

export function MainAction({ participations }: Pick<EventParticipations, 'participations'>) {
  const [isChoosingDivision, setIsChoosingDivision] = useState(false);
  const closeSheet = () => setIsChoosingDivision(false);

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
