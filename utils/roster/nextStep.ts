import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import {
  getAdminPath,
  getCompetitionPath,
  getPaymentPath,
  getTeamPickerPath,
  type CompetitionTab,
} from '@/domain/core/routes';
import { describeAvailability } from '@/domain/discover/eventListing';
import { isOrganizer } from '@/domain/events/event';
import { formatTimeLeft } from '@/domain/format/duration';
import { formatDate } from '@/domain/format/instant';
import { formatCount, formatOrdinal } from '@/domain/format/text';
import { hasEnded, isRegistrationOpen, requiresApproval } from '@/domain/roster/eligibility';
import { isInvolved, type Participation } from '@/domain/roster/participation';
import { getRegistrationId } from '@/domain/roster/registration';
import {
  countSpotsTaken,
  getWaitlist,
  getWaitlistPosition,
  needsApproval,
} from '@/domain/roster/roster';
import type { Team } from '@/domain/roster/team';

import { formatFirstNames } from './describeTeam';

type StepAction =
  | { type: 'navigate'; path: string }
  | { type: 'join'; competitionId: string }
  | { type: 'choose_division' };

/** Where the viewer stands, and the one action that fits. */
export interface NextStep {
  title: string;
  detail: string;
  label: string;
  action: StepAction;
  /** False if the action only shows information. */
  isPrimary: boolean;
}

type StepButton = Pick<NextStep, 'label' | 'action' | 'isPrimary'>;

/** Chooses an event's main step among its current season or divisions. */
export function getMainStep(participations: [Participation, ...Participation[]]): NextStep {
  const [{ event, player }] = participations;
  const ownSteps = sortBy(participations.filter(isInvolved), hasEnded).map(getNextStep);
  const ownStep = minBy(ownSteps, ({ isPrimary }) => (isPrimary ? 0 : 1));
  if (ownStep?.isPrimary) return ownStep;
  if (!isOrganizer(event, player.id)) return ownStep ?? getEntryStep(participations);

  const waitingCount = participations
    .flatMap(({ roster }) => roster.teams)
    .filter(needsApproval).length;
  return {
    title: 'You run this',
    detail:
      waitingCount > 0 ? `${waitingCount} to approve` : getAvailabilityText(participations[0]),
    ...createPrimaryLink(
      'Manage',
      getAdminPath(event.id, waitingCount > 0 ? 'roster' : 'overview'),
    ),
  };
}

/** The step of a viewer who has entered none of the event's competitions. */
function getEntryStep(participations: [Participation, ...Participation[]]): NextStep {
  const open = participations.find(({ competition, now }) => isRegistrationOpen(competition, now));
  if (!open || participations.length === 1) {
    return getNextStep(participations.find((entry) => !hasEnded(entry)) ?? participations[0]);
  }
  return {
    title: getAvailabilityText(open),
    detail: getClosingText(open),
    label: 'Register',
    action: { type: 'choose_division' },
    isPrimary: true,
  };
}

export function getNextStep(participation: Participation): NextStep {
  const { competition, team, invitingTeams, appliedTeam, now } = participation;
  if (competition.status === 'cancelled') {
    const button = createPrimaryLink('Find another', '/discover');
    return { title: 'Cancelled', detail: 'By the organizer', ...button };
  }
  if (hasEnded(participation)) {
    const tab = competition.status === 'finished' ? 'bracket' : 'standings';
    const button = createTabLink(participation, 'Final results', tab);
    return { title: 'Finished', detail: competition.name, ...button };
  }
  if (appliedTeam || (team && needsApproval(team))) {
    const button = createTabLink(participation, 'Who’s in', 'teams');
    return { title: 'Waiting for approval', detail: 'We’ll let you know', ...button };
  }
  if (invitingTeams[0]) {
    const detail = `By ${formatFirstNames(invitingTeams[0].members)}`;
    return { title: 'You’re invited', detail, ...createPickerLink(participation, 'See invite') };
  }
  if (team && team.status !== 'forming') return getPlacedStep(participation, team);
  if (!isRegistrationOpen(competition, now)) {
    const title = competition.status === 'draft' ? 'Not open yet' : 'Registration closed';
    const button = createTabLink(participation, 'Who’s in', 'teams');
    return { title, detail: 'You can still follow along', ...button };
  }
  return team ? getFormingStep(participation, team) : getJoinStep(participation);
}

function getPlacedStep(participation: Participation, team: Team): NextStep {
  const { event, competition, roster, player, now } = participation;
  if (team.partnerDueAt !== null) {
    const button = createPickerLink(participation, 'Find a partner');
    return {
      title: 'You need a partner',
      detail: formatTimeLeft(team.partnerDueAt, now),
      ...button,
    };
  }
  if (team.holdExpiresAt !== null) {
    const path = getPaymentPath(getRegistrationId(competition.id, player.id));
    const detail = formatTimeLeft(team.holdExpiresAt, now);
    return participation.isPartlyPaid
      ? { title: 'Partly paid', detail, ...createPrimaryLink('Pay the rest', path) }
      : { title: 'Your spot is held', detail, ...createPrimaryLink('Pay', path) };
  }
  if (team.status === 'waitlist') {
    const title = `${formatOrdinal(getWaitlistPosition(roster, team.id))} on the waitlist`;
    const button = createTabLink(participation, 'See waitlist', 'teams');
    return { title, detail: 'We’ll let you know', ...button };
  }
  const detail =
    now < competition.startsAt
      ? `Starts ${formatDate(competition.startsAt, event.timeZone)}`
      : competition.name;
  const button =
    competition.status === 'elimination'
      ? createTabLink(participation, 'See bracket', 'bracket')
      : createTabLink(participation, 'See matches', 'matches');
  return { title: 'You’re in', detail, ...button };
}

function getFormingStep(participation: Participation, team: Team): NextStep {
  const detail = 'No spot is held yet';
  if (team.invitees.length === 0) {
    const button = createPickerLink(participation, 'Find a partner');
    return { title: 'Waiting for a partner', detail, ...button };
  }
  const title = `Waiting for ${team.invitees.length === 1 ? formatFirstNames(team.invitees) : 'an answer'}`;
  return { title, detail, ...createPickerLink(participation, 'Your team') };
}

function getJoinStep(participation: Participation): NextStep {
  const { competition, roster } = participation;
  const freeSpotCount = competition.capacity - countSpotsTaken(roster);
  const label = getJoinLabel(participation, freeSpotCount > 0);
  const button: StepButton =
    competition.teamFormat === 'doubles'
      ? createPickerLink(participation, label)
      : { label, action: { type: 'join', competitionId: competition.id }, isPrimary: true };
  if (freeSpotCount > 0) {
    const title = `${formatCount(freeSpotCount, 'spot')} left`;
    return { title, detail: getClosingText(participation), ...button };
  }
  const position = formatOrdinal(getWaitlist(roster).length + 1);
  return { title: 'Full', detail: `You’d be ${position} in line`, ...button };
}

function getJoinLabel(participation: Participation, hasFreeSpot: boolean): string {
  if (requiresApproval(participation.player, participation)) return 'Ask to join';
  if (!hasFreeSpot) return 'Join waitlist';
  return participation.event.type === 'league' ? 'Join league' : 'Register';
}

function getAvailabilityText({ event, now }: Participation): string {
  return describeAvailability(event, now).headline;
}

function getClosingText({ event, competition }: Participation): string {
  return `Closes ${formatDate(competition.registrationClosesAt, event.timeZone)}`;
}

function createPrimaryLink(label: string, path: string): StepButton {
  return { label, action: { type: 'navigate', path }, isPrimary: true };
}

function createPickerLink({ event, competition }: Participation, label: string): StepButton {
  return createPrimaryLink(label, getTeamPickerPath(event.id, competition.id));
}

function createTabLink(
  { event, competition }: Participation,
  label: string,
  tab: CompetitionTab,
): StepButton {
  const path = getCompetitionPath(event.id, tab, competition.id);
  return { ...createPrimaryLink(label, path), isPrimary: false };
}
