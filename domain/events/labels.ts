import type { TeamFormat } from './competition';
import type { EventPhase, LeagueFormat, SportEvent } from './event';

export const LEAGUE_FORMAT_LABELS: Record<LeagueFormat, string> = {
  singles: 'Singles',
  doubles: 'Doubles',
  mixed_doubles: 'Mixed doubles',
  round_robin: 'Round robin',
  ladder: 'Ladder',
};

export const TEAM_FORMAT_LABELS: Record<TeamFormat, string> = {
  singles: 'Singles',
  doubles: 'Doubles',
  shuffle: 'Partner shuffle',
};

export const PHASE_LABELS: Record<EventPhase, string> = {
  draft: 'Draft',
  open: 'Upcoming',
  running: 'In play',
  finished: 'Finished',
  cancelled: 'Cancelled',
};

/** Returns the event's format as pill texts, such as ["Round robin", "Doubles"]. */
export function getFormatLabels(event: SportEvent): string[] {
  if (event.type === 'tournament') return ['Tournament'];
  const formatLabel = LEAGUE_FORMAT_LABELS[event.format];
  const impliesTeamFormat = event.format !== 'round_robin' && event.format !== 'ladder';
  return impliesTeamFormat ? [formatLabel] : [formatLabel, TEAM_FORMAT_LABELS[event.teamFormat]];
}

/** Returns the unit in which capacity and fees are shown. */
export function getEntrantNoun(teamFormat: TeamFormat): 'team' | 'player' {
  return teamFormat === 'doubles' ? 'team' : 'player';
}
