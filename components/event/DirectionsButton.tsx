import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { SportEvent } from '@/domain/events/event';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { openDirections } from '@/services/directions';

export function DirectionsButton({ event }: { event: SportEvent }) {
  const action = { label: 'Directions', onPress: () => openDirections(event) };
  return useIsNarrow() ? (
    <IconButton {...action} icon="directions" variant="outline" />
  ) : (
    <Button {...action} variant="text" size="small" />
  );
}
