import { listPlayingDates } from '@/domain/events/playingDates';
import { formatDateRange, formatFullLocalDate, formatPlayingDays } from '@/domain/format/calendar';
import { formatDate } from '@/domain/format/instant';
import { formatMoney } from '@/domain/format/money';
import { formatCount, joinDetails } from '@/domain/format/text';
import { splitFee } from '@/domain/payments/splitFee';
import type { Participation } from '@/domain/roster/participation';
import type { RosterContext } from '@/domain/roster/rosterUpdate';
import type { ScoringRules } from '@/domain/scoring/scoringRules';

import { getSessionNoun } from './describePreview';
import { formatVenueTimeRange } from './formatVenueTime';

interface RowText {
  title: string;
  subtitle: string;
}

export function describeCalendar({ event, competition, now }: RosterContext): RowText {
  const { startDate, endDate, startTime, endTime, playingDays } = event.summary;
  const hours = formatVenueTimeRange(startTime, endTime, event.timeZone, now);
  if (competition.type === 'division') {
    return { title: formatFullLocalDate(startDate), subtitle: `Play starts at ${hours}` };
  }

  const dates = formatDateRange(startDate, endDate);
  if (playingDays.length === 0) return { title: 'Play any time', subtitle: dates };
  const sessionNoun = getSessionNoun(competition);
  return {
    title: `${formatPlayingDays(playingDays)}, ${hours}`,
    subtitle: joinDetails(dates, formatCount(listPlayingDates(competition).length, sessionNoun)),
  };
}

export function describeScoring({ bestOf, scoringSystem }: ScoringRules): RowText {
  return {
    title: bestOf === 1 ? 'One game a match' : `Best of ${bestOf} games`,
    subtitle:
      scoringSystem === 'rally'
        ? 'Rally scoring: every rally is a point'
        : 'Side-out scoring: score on your serve',
  };
}

/** A registered team is shown the refund date that was fixed for it. */
export function describeRefundTerms({ event, competition, team, now }: Participation): RowText {
  if (competition.status === 'cancelled') {
    return { title: 'Every fee is refunded', subtitle: 'Back to the card that paid it' };
  }
  const { refundUntil, feeCents, currency } = team ?? competition;
  const refundDate = formatDate(refundUntil, event.timeZone);
  if (now >= refundUntil) {
    return { title: `Refunds ended ${refundDate}`, subtitle: 'The organizer now decides on any' };
  }
  // Divisions differ in fee, so an amount is quoted only for the one that the viewer has entered.
  const isSplittable =
    competition.teamFormat === 'doubles' && (event.type === 'league' || team !== null);
  const isPair = (team?.members.length ?? 0) <= 2;
  return {
    title: `Full refund until ${refundDate}`,
    subtitle: isSplittable
      ? `Pay it all, or ${isPair ? describeHalves(feeCents, currency) : 'split it evenly'}`
      : 'You only pay once you have a spot',
  };
}

function describeHalves(feeCents: number, currency: string): string {
  const [first, second] = splitFee(feeCents).map((cents) => formatMoney(cents, currency));
  return first === second ? `${first} each` : `split it ${first} and ${second}`;
}
