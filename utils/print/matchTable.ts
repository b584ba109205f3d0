import range from 'lodash/range';

import { formatTime } from '@/domain/format/instant';
import { isSettled, type Match } from '@/domain/matches/match';
import { getPoints, SIDES, type Side } from '@/domain/scoring/scoringRules';
import { getStatusBadge } from '@/utils/describeMatch';

import { html, type Html } from './html';

const GAME_WIDTH_PX = 60;
const CELL_PADDING_PX = 16;

/** A table with more rows may break across pages. A shorter one moves to the next page whole. */
const MAX_UNBROKEN_ROW_COUNT = 10;

/** Lists `matches` with their final scores, or with empty boxes to write them in. */
export function renderMatchTable(title: string, matches: Match[]): Html {
  const gameCount = Math.max(1, ...matches.map(({ bestOf }) => bestOf));
  return html`<table class="${matches.length > MAX_UNBROKEN_ROW_COUNT && 'long'}">
    <colgroup>
      <col width="76" />
      <col width="46" />
      <col width="98" />
      <col />
      <col />
      <col width="${gameCount * GAME_WIDTH_PX + CELL_PADDING_PX}" />
    </colgroup>
    <thead>
      <tr>
        <th class="title" colspan="6"><h2>${title}</h2></th>
      </tr>
      <tr>
        <th>Time</th>
        <th class="centered">Court</th>
        <th>Round</th>
        <th>Side A</th>
        <th>Side B</th>
        <th class="centered">Score A–B</th>
      </tr>
    </thead>
    <tbody>
      ${matches.map(renderMatchRow)}
    </tbody>
  </table>`;
}

export function getSideClass({ lineups, winnerSide }: Match, side: Side): string {
  if (lineups[side].players.length === 0) return 'undecided';
  return winnerSide === side ? 'winner' : '';
}

function renderMatchRow(match: Match): Html {
  return html`<tr>
    <td>${formatTime(match.scheduledAt, match.timeZone)}</td>
    <td class="centered"><b>${match.court}</b></td>
    <td>${match.roundLabel}</td>
    ${SIDES.map((side) => renderSideCell(match, side))}
    <td class="centered">${renderScore(match)}</td>
  </tr>`;
}

function renderSideCell(match: Match, side: Side): Html {
  const { name, players } = match.lineups[side];
  const playerNames = players.map(({ displayName }) => displayName).join(', ');
  return html`<td class="${getSideClass(match, side)}">
    ${name}${playerNames !== name && html`<small>${playerNames}</small>`}
  </td>`;
}

function renderScore(match: Match): Html {
  const isOver = isSettled(match) || match.isCancelled;
  const games = isSettled(match) ? match.gameScores : [];
  const boxes = range(isOver ? games.length : match.bestOf).map((index) => {
    const game = games[index];
    const points = SIDES.map(
      (side) => html`<span class="points">${game && getPoints(game, side)}</span>`,
    );
    return html`<span class="game">${points}</span>`;
  });
  const hasRemark = match.isCancelled || (isOver && match.concession !== null);
  return html`${boxes}${hasRemark && html`<small>${getStatusBadge(match).label}</small>`}`;
}
