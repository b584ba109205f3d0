import deburr from 'lodash/deburr';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { needsApproval, needsPartner, type Roster } from '@/domain/roster/roster';
import type { Team } from '@/domain/roster/team';

const SECTION_TITLES = {
  approval: 'Waiting for approval',
  partner: 'Need a partner',
  spot: 'Playing',
  waitlist: 'Waitlist',
};

export type RosterSection = keyof typeof SECTION_TITLES;

type RosterItem =
  | { type: 'header'; id: string; title: string }
  | { type: 'team'; id: string; team: Team; isFirst: boolean; isLast: boolean };

/** Flattens the teams that match `searchText` into `sections`. An empty section is omitted. */
export function listRosterItems(
  roster: Roster,
  sections: readonly RosterSection[],
  searchText: string,
): RosterItem[] {
  const terms = normalizeText(searchText).split(/\s+/);
  const matchingTeams = roster.teams.filter((team) => matchesTerms(team, terms));
  const teamsBySection = groupBy(matchingTeams, getSection);

  return sections.flatMap((section): RosterItem[] => {
    const teams = sortBy(teamsBySection[section], 'queueNumber', ({ name }) => normalizeText(name));
    if (teams.length === 0) return [];
    return [
      { type: 'header', id: section, title: `${SECTION_TITLES[section]} · ${teams.length}` },
      ...teams.map((team, index) => ({
        type: 'team' as const,
        id: team.id,
        team,
        isFirst: index === 0,
        isLast: index === teams.length - 1,
      })),
    ];
  });
}

function getSection(team: Team): RosterSection {
  if (needsApproval(team)) return 'approval';
  if (needsPartner(team)) return 'partner';
  return team.status === 'waitlist' ? 'waitlist' : 'spot';
}

function matchesTerms({ name, members }: Team, terms: string[]): boolean {
  const memberTexts = members.map(
    ({ displayName, username }) => `${displayName} @${username ?? ''}`,
  );
  const teamText = normalizeText([name, ...memberTexts].join(' '));
  return terms.every((term) => teamText.includes(term));
}

function normalizeText(text: string): string {
  return deburr(text).toLowerCase().replaceAll('’', "'");
}
