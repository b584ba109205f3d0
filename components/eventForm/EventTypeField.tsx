import { OptionCardsField, type CardOption } from '@/components/ui/form/OptionCardsField';
import type { SportEvent } from '@/domain/events/event';

const OPTIONS: CardOption<SportEvent['type']>[] = [
  {
    value: 'league',
    label: 'League',
    description: 'Regular play over a season, with standings',
    icon: 'calendar-sync-outline',
  },
  {
    value: 'tournament',
    label: 'Tournament',
    description: 'One day of pools and brackets, by division',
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
