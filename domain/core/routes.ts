export type AdminTab = 'overview' | 'roster' | 'schedule' | 'bracket' | 'disputes' | 'payouts';

export type CompetitionTab = 'standings' | 'matches' | 'teams' | 'news' | 'bracket' | 'courts';

export const MY_SCHEDULE_PATH = '/schedule';
export const RECEIPTS_PATH = '/receipts';
export const NOTIFICATIONS_PATH = '/notifications';
export const NOTIFICATION_SETTINGS_PATH = '/notification-settings';
export const DELETE_ACCOUNT_PATH = '/delete-account';

// Paths of the app's parameterized screens. Navigation and notification payloads share them.

export function getEventPath(eventId: string): string {
  return `/event/${eventId}`;
}

export function getEventSettingsPath(eventId: string): string {
  return `/event/${eventId}/settings`;
}

/** The last page of the Create Event wizard. */
export function getEventCreatedPath(eventId: string): string {
  return `/event/${eventId}/created`;
}

export function getEventEditPath(eventId: string): string {
  return `/event/${eventId}/edit`;
}

export function getNewSeasonPath(eventId: string): string {
  return `/event/${eventId}/new-season`;
}

export function getCheckInPath(eventId: string): string {
  return `/event/${eventId}/check-in`;
}

/** Without `competitionId`, the screen opens the current season or the viewer's division. */
export function getCompetitionPath(
  eventId: string,
  tab: CompetitionTab,
  competitionId?: string,
): string {
  return appendCompetitionId(`/event/${eventId}/${tab}`, competitionId);
}

export function getAdminPath(eventId: string, tab: AdminTab, competitionId?: string): string {
  return appendCompetitionId(`/event/${eventId}/admin/${tab}`, competitionId);
}

export function getTeamPickerPath(eventId: string, competitionId: string): string {
  return appendCompetitionId(`/event/${eventId}/team`, competitionId);
}

export function getRosterImportPath(eventId: string, competitionId: string): string {
  return appendCompetitionId(`/event/${eventId}/import`, competitionId);
}

export function getPaymentPath(registrationId: string): string {
  return `/pay/${registrationId}`;
}

export function getMatchPath(matchId: string): string {
  return `/match/${matchId}`;
}

export function getScoreboardPath(matchId: string): string {
  return `/match/${matchId}/score`;
}

export function getInvitePath(inviteCode: string): string {
  return `/invite/${inviteCode}`;
}

function appendCompetitionId(path: string, competitionId: string | undefined): string {
  return competitionId ? `${path}?competitionId=${competitionId}` : path;
}
