import { HUE_BY_FORMAT, type Hue } from '@/constants/theme';
import type { SportEvent } from '@/domain/events/event';

export function getEventHue(event: SportEvent): Hue {
  if (event.type === 'tournament') return HUE_BY_FORMAT.tournament;
  return HUE_BY_FORMAT[event.teamFormat === 'shuffle' ? 'shuffle' : event.format];
}
