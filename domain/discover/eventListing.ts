import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { CompetitionSummary, SportEvent } from '@/domain/events/event';
import { getEntrantNoun, getFormatLabels } from '@/domain/events/labels';
import { isActivePhase } from '@/domain/events/summarizeEvent';
import { formatFee, formatMoney } from '@/domain/format/money';
import { formatRatingRange } from '@/domain/format/rating';
import { formatCount, joinDetails } from '@/domain/format/text';

// The texts of an event card. A tournament's are totals or ranges over its divisions.

interface Availability {
  /** "3 spots left". */
  headline: string;
  /** Continues `headline`: "of 12 teams". */
  detail: string;
  /** From 0 to 1. */
  takenFraction: number;
  hasOpenSpots: boolean;
}

export function describeAvailability(event: SportEvent, now: number): Availability {
  const { competitions, phase } = event.summary;
  const countTaken = ({ id }: CompetitionSummary) => event.spotsTaken[id] ?? 0;
  const capacity = sumBy(competitions, 'capacity');
  const takenCount = sumBy(competitions, countTaken);
  const takenFraction = capacity === 0 ? 0 : Math.min(1, takenCount / capacity);

  const openCompetitions = competitions.filter(
    ({ registrationClosesAt }) => now < registrationClosesAt,
  );
  const unavailable = { takenFraction, hasOpenSpots: false };
  const entrants = formatEntrants(takenCount, competitions);
  if (!isActivePhase(phase)) return { ...unavailable, headline: entrants, detail: 'registered' };
  if (openCompetitions.length === 0) {
    return { ...unavailable, headline: 'Registration closed', detail: `· ${entrants}` };
  }

  const openSpotCount = sumBy(openCompetitions, (competition) =>
    Math.max(0, competition.capacity - countTaken(competition)),
  );
  if (openSpotCount === 0) return { ...unavailable, headline: 'Full', detail: '· waitlist open' };
  return {
    headline: `${formatCount(openSpotCount, 'spot')} left`,
    detail: `of ${formatEntrants(capacity, competitions)}`,
    takenFraction,
    hasOpenSpots: true,
  };
}

/** "Free", "$40 / team", or "$20–$40" where divisions differ. */
export function describeFee({ summary: { competitions } }: SportEvent): string {
  const fees = competitions.map(({ feeCents }) => feeCents);
  const currency = competitions[0]?.currency;
  const maxFee = Math.max(0, ...fees);
  const minFee = Math.min(maxFee, ...fees);
  if (minFee < maxFee) return `${formatMoney(minFee, currency)}–${formatMoney(maxFee, currency)}`;

  const feeText = formatFee(maxFee, currency);
  const entrantNoun = getSharedEntrantNoun(competitions);
  return maxFee > 0 && entrantNoun ? `${feeText} / ${entrantNoun}` : feeText;
}

/** "Round robin · Doubles", "Tournament · 3 divisions". */
export function describeFormat(event: SportEvent): string {
  const divisions = formatCount(event.summary.competitions.length, 'division');
  return joinDetails(...getFormatLabels(event), event.type === 'tournament' && divisions);
}

export function describeSkillRange({ summary: { competitions } }: SportEvent): string {
  return formatRatingRange(
    Math.min(...competitions.map(({ skillMin }) => skillMin)),
    Math.max(...competitions.map(({ skillMax }) => skillMax)),
  );
}

function formatEntrants(count: number, competitions: CompetitionSummary[]): string {
  const entrantNoun = getSharedEntrantNoun(competitions);
  return entrantNoun ? formatCount(count, entrantNoun) : formatCount(count, 'entry', 'entries');
}

/** Returns undefined where singles and doubles divisions are mixed. */
function getSharedEntrantNoun(competitions: CompetitionSummary[]): string | undefined {
  const nouns = uniq(competitions.map(({ teamFormat }) => getEntrantNoun(teamFormat)));
  return nouns.length === 1 ? nouns[0] : undefined;
}
