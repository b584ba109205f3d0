import { OptionCardsField, type CardOption } from '@/components/ui/form/OptionCardsField';
import type { SportEvent } from '@/domain/events/event';

const OPTIONS: CardOption<SportEvent['type']>[] = [
  {
    value: 'league',
    label: 'League',
    description: 'A season of regular matches',
    icon: 'calendar-sync-outline',
  },
  {
    value: 'tournament',
    label: 'Tournament',
    description: 'One day of pools and brackets',
    icon: 'trophy-outline',
  },
];

interface EventTypeFieldProps {
  value: SportEvent['type'];
  onChange(type: SportEvent['type']): void;
}

export function EventTypeField(props: EventTypeFieldProps) {
  return <OptionCardsField label="What are you running?" options={OPTIONS} {...props} />;
}
