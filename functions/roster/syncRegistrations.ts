import { isCompetitionReadOnly } from '@/domain/events/competition';
import {
  getRegistrationId,
  getRegistrationStatus,
  registrationCollection,
} from '@/domain/roster/registration';
import { findTeamOfPlayer } from '@/domain/roster/roster';
import type { RosterUpdate } from '@/domain/roster/rosterUpdate';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

/** Stages the registration of every past or present member of the changed teams. */
export async function syncRegistrations(unit: UnitOfWork, update: RosterUpdate): Promise<void> {
  const userIds = new Set(
    update.teamChanges.flatMap(({ before, after }) => [
      ...(before?.memberIds ?? []),
      ...after.memberIds,
    ]),
  );
  await Promise.all([...userIds].map((userId) => syncRegistration(unit, update, userId)));
}

async function syncRegistration(
  unit: UnitOfWork,
  { competition, after: roster }: RosterUpdate,
  userId: string,
): Promise<void> {
  const id = getRegistrationId(competition.id, userId);
  const key = registrationCollection.getKey(id);
  const registration = await unit.get(key);
  const team = findTeamOfPlayer(roster, userId);
  if (!team) {
    if (registration)
      unit.update(key, { status: 'withdrawn', partnerDueAt: null, isActive: false });
    return;
  }

  const status = getRegistrationStatus(team.status);
  const { partnerDueAt } = team;
  if (registration?.teamId === team.id && registration.status !== 'withdrawn') {
    unit.update(key, { status, partnerDueAt });
    return;
  }
  unit.set(key, {
    id,
    userId,
    teamId: team.id,
    eventId: team.eventId,
    competitionId: team.competitionId,
    divisionId: team.divisionId,
    status,
    paymentStatus: team.feeCents > 0 ? 'unpaid' : 'paid',
    partnerDueAt,
    isActive: !isCompetitionReadOnly(competition),
    createdAt: unit.now,
  });
}
