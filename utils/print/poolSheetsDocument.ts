import { formatOrdinal, formatSigned, joinDetails } from '@/domain/format/text';
import { isSettled, type Match } from '@/domain/matches/match';
import { formatGames } from '@/domain/results/describeResult';
import { findTeamSide } from '@/domain/schedule/lineups';
import { formatScoringRules } from '@/domain/scoring/describeScore';
import type { Standings, TeamRow } from '@/domain/standings/standings';

import { html, type Html } from './html';
import { renderMatchTable } from './matchTable';
import { renderDocument, type PrintContext } from './printDocument';

/** A larger pool's grid would be too narrow to write in, so it lists only the totals. */
const MAX_GRID_TEAM_COUNT = 8;

/** One section per pool: a grid of its results, then its matches. */
export function renderPoolSheets(
  context: PrintContext,
  standings: Standings,
  matches: Match[],
): string {
  const note = joinDetails(
    formatScoringRules(context.competition.scoringRules),
    standings.advancePerPool === 1
      ? 'The winner advances'
      : `Top ${standings.advancePerPool} advance`,
  );
  const sections = standings.tables.map(({ poolLabel, rows }) => {
    const poolMatches = matches.filter((match) => match.poolLabel === poolLabel);
    const content = html`${renderGrid(rows, poolMatches)}${renderMatchTable('Matches', poolMatches)}`;
    return { title: `Pool ${poolLabel}`, note, content };
  });
  return renderDocument(context, 'Pool sheets', sections);
}

function renderGrid(teams: TeamRow[], matches: Match[]): Html {
  const opponents = teams.length <= MAX_GRID_TEAM_COUNT ? teams : [];
  const settledMatches = matches.filter(isSettled);
  // The totals stay blank, to be written in, until the last match is settled.
  const isFinished = settledMatches.length === matches.length;
  const rows = teams.map((team, index) => {
    const results = opponents.map((opponent) =>
      opponent === team ? '×' : renderMeeting(team, opponent, settledMatches),
    );
    const totals = [
      `${team.wins}–${team.losses}`,
      formatSigned(team.pointDiff),
      formatOrdinal(team.rank),
    ];
    return html`<tr>
      <td class="centered">${index + 1}</td>
      <td><b>${team.name}</b>${team.hasWithdrawn && html`<small>Withdrew</small>`}</td>
      ${results.map((result) => html`<td class="result">${result}</td>`)}
      ${totals.map((total) => html`<td class="result"><b>${isFinished && total}</b></td>`)}
    </tr>`;
  });
  return html`<table class="grid long">
    <thead>
      <tr>
        <th width="30"></th>
        <th width="170">Team</th>
        ${opponents.map((_, index) => html`<th class="centered">vs ${index + 1}</th>`)}
        ${['W–L', 'Diff', 'Place'].map((label) => html`<th class="centered" width="48">${label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

/** The result as `team` sees it, such as "W 11–7". Null if the two have not played. */
function renderMeeting(team: TeamRow, opponent: TeamRow, settledMatches: Match[]): Html | null {
  const match = settledMatches.find(
    (candidate) => findTeamSide(candidate, team.teamId) && findTeamSide(candidate, opponent.teamId),
  );
  const side = match && findTeamSide(match, team.teamId);
  if (!side) return null;
  const games = match.gameScores.map((game) => html`<div>${formatGames([game], side)}</div>`);
  return html`<b>${match.winnerSide === side ? 'W' : 'L'}</b>${games}`;
}
