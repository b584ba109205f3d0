import { Button } from '@/components/ui/Button';
import type { SportEvent } from '@/domain/events/event';
import { openDirections } from '@/services/directions';

export function DirectionsButton({ event }: { event: SportEvent }) {
  return (
    <Button label="Directions" variant="text" size="small" onPress={() => openDirections(event)} />
  );
}
