import type { LeagueSettings } from '@/domain/events/leagueSettings';
import { removePlayer } from '@/domain/roster/departures';
import { enterPlayer } from '@/domain/roster/entries';
import { getParticipation, type Participation } from '@/domain/roster/participation';
import { invitePlayer, joinInvitingTeam } from '@/domain/roster/partners';
import {
  createEmptyRoster,
  findTeamOfPlayer,
  getOwnTeamOrRefuse,
  type Roster,
} from '@/domain/roster/roster';
import type { RosterChange, RosterContext } from '@/domain/roster/rosterUpdate';
import { settleRoster } from '@/domain/roster/settleRoster';
import type { Player, Team, TeamMode } from '@/domain/roster/team';
import { buildLeagueScope, EVENT_CREATED_AT } from '@/test/fixtures/eventDocuments';
import { buildPlayer } from '@/test/fixtures/rosterDocuments';

/** Applies and settles pure roster changes in memory, addressing teams by a member's id. */
export class RosterDriver {
  context: RosterContext;
  roster: Roster;
  private teamCount = 0;

  constructor(
    settings: Partial<LeagueSettings> = {},
    private readonly ratingsById: Record<string, number> = {},
  ) {
    this.context = { ...buildLeagueScope(settings), now: EVENT_CREATED_AT };
    this.roster = createEmptyRoster(this.context.competition);
  }

  applyChange(apply: RosterChange['apply']): void {
    this.roster = settleRoster(apply(this.roster, this.context), this.context);
  }

  advanceTime(durationMs: number): void {
    this.context = { ...this.context, now: this.context.now + durationMs };
  }

  editCompetition(fields: { capacity?: number; feeCents?: number; status?: 'cancelled' }): void {
    this.context = { ...this.context, competition: { ...this.context.competition, ...fields } };
    this.applyChange((roster) => roster);
  }

  enterPlayer(playerId: string, mode: TeamMode = 'fixed'): void {
    const newTeam = { id: `team-${(this.teamCount += 1)}`, mode };
    const player = this.getPlayer(playerId);
    this.applyChange((roster, context) => enterPlayer(roster, context, player, newTeam));
  }

  enterPlayers(...playerIds: string[]): void {
    for (const playerId of playerIds) this.enterPlayer(playerId);
  }

  enterPair(playerId: string, partnerId: string): void {
    this.enterPlayer(playerId);
    this.addPartner(playerId, partnerId);
  }

  addPartner(inviterId: string, inviteeId: string): void {
    this.sendInvite(inviterId, inviteeId);
    this.acceptInvite(inviterId, inviteeId);
  }

  sendInvite(inviterId: string, inviteeId: string): void {
    this.applyChange((roster, context) =>
      invitePlayer(roster, context, this.getTeam(inviterId).id, this.getPlayer(inviteeId)),
    );
  }

  acceptInvite(inviterId: string, inviteeId: string): void {
    this.applyChange((roster, context) =>
      joinInvitingTeam(roster, context, this.getTeam(inviterId).id, this.getPlayer(inviteeId)),
    );
  }

  removePlayer(playerId: string): void {
    this.applyChange((roster) => removePlayer(roster, playerId));
  }

  /** Applies a change of the form `(roster, teamId)` to the team of `playerId`. */
  changeTeam(playerId: string, change: (roster: Roster, teamId: string) => Roster): void {
    this.applyChange((roster) => change(roster, this.getTeam(playerId).id));
  }

  getTeam(playerId: string): Team {
    return getOwnTeamOrRefuse(this.roster, playerId);
  }

  /** Returns each player's team status, or null for a player without a team. */
  getStatuses(...playerIds: string[]) {
    return playerIds.map((playerId) => findTeamOfPlayer(this.roster, playerId)?.status ?? null);
  }

  getParticipation(playerId: string): Participation {
    return getParticipation(this.context, this.roster, this.getPlayer(playerId));
  }

  private getPlayer(playerId: string): Player {
    return buildPlayer(playerId, { skillRating: this.ratingsById[playerId] ?? 3.5 });
  }
}
