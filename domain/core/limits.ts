/** Upper bounds on user input. Schemas and handlers refuse anything larger. */
export const LIMITS = {
  teamsPerCompetition: 256,
  teamsPerRoundRobin: 64,
  /** A double round robin of the largest size. */
  matchesPerSeason: 4032,
  divisionsPerTournament: 32,
  courtsPerEvent: 64,
  rotatingTeamSize: 6,
  nameLength: 60,
  descriptionLength: 2000,
  sequenceEntries: 2000,
  importRows: 1000,
  importBytes: 1_000_000,
  feeCents: 100_000,
  failedInviteCodeAttempts: 10,
} as const;
