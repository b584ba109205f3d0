import uniqBy from 'lodash/uniqBy';

import { formatTime } from '@/domain/format/instant';
import { joinDetails } from '@/domain/format/text';
import { getSideTeamId, isSettled, type Match } from '@/domain/matches/match';
import { formatScoringRules } from '@/domain/scoring/describeScore';
import { getPoints, SIDES } from '@/domain/scoring/scoringRules';
import { getSeedsByTeamId, type Bracket } from '@/domain/tournaments/bracket';
import { layOutBracket, type BracketMetrics } from '@/domain/tournaments/bracketLayout';
import {
  BRONZE_SLOT,
  FINAL_SLOT,
  getRoundHeading,
  listBracketNodes,
} from '@/domain/tournaments/bracketNodes';
import { formatCourt, getStatusBadge } from '@/utils/describeMatch';

import { html, type Html } from './html';
import { getSideClass } from './matchTable';
import { renderDocument, type PrintContext } from './printDocument';
import { splitBracket, type BracketPart } from './splitBracket';

/** In CSS pixels. Widths are scaled to the page, and a bracket of few rows gets taller ones. */
const COMPACT_METRICS: BracketMetrics = {
  cardWidth: 160,
  cardHeight: 76,
  columnGap: 22,
  rowGap: 18,
};
const TALL_METRICS: BracketMetrics = { ...COMPACT_METRICS, cardHeight: 104, rowGap: 72 };
const MAX_HEIGHT_PX = 780;
const MAX_SCALE = 1.6;

export function renderBracket(context: PrintContext, bracket: Bracket, matches: Match[]): string {
  const matchesBySlot = new Map(matches.map((match) => [match.bracketSlot, match]));
  const seedsByTeamId = getSeedsByTeamId(bracket);
  const finalMatch = matchesBySlot.get(FINAL_SLOT);

  function renderSlot(slot: number) {
    const match = matchesBySlot.get(slot);
    return match && renderCard(match, seedsByTeamId);
  }

  const sections = splitBracket(listBracketNodes(bracket)).map((part) => ({
    title: part.title,
    note: finalMatch ? formatScoringRules(finalMatch) : '',
    content: renderPart(part, renderSlot),
  }));
  return renderDocument(context, 'Bracket', sections);
}

function renderPart(part: BracketPart, renderSlot: (slot: number) => Html | undefined): Html {
  const isTall = layOutBracket(part.nodes, TALL_METRICS).height <= MAX_HEIGHT_PX;
  const metrics = isTall ? TALL_METRICS : COMPACT_METRICS;
  const { width, height, cards, connectors } = layOutBracket(part.nodes, metrics);
  const toPercent = (length: number) => `${(100 * length) / width}%`;
  const getColumnStyle = (x: number) =>
    `left: ${toPercent(x)}; width: ${toPercent(metrics.cardWidth)}`;
  const headings = uniqBy(cards, 'x').map(({ x, slot }) => {
    const heading = getRoundHeading(part.getBracketSlot(slot));
    return html`<div style="${getColumnStyle(x)}">${heading}</div>`;
  });
  const cardElements = cards.map(({ slot, x, y }) => {
    const style = `${getColumnStyle(x)}; top: ${y}px; height: ${metrics.cardHeight}px`;
    return html`<article class="card" style="${style}">
      ${renderSlot(part.getBracketSlot(slot))}
    </article>`;
  });
  return html`<div style="max-width: ${MAX_SCALE * width}px">
    <div class="rounds">${headings}</div>
    <div class="bracket" style="height: ${height}px">
      <svg
        width="100%"
        height="${height}"
        viewBox="0 0 ${width} ${height}"
        preserveAspectRatio="none"
      >
        ${connectors.map(({ path }) => html`<path d="${path}" />`)}
      </svg>
      ${cardElements}
    </div>
  </div>`;
}

function renderCard(match: Match, seedsByTeamId: Map<string | null, number>): Html {
  const games = isSettled(match) ? match.gameScores : [];
  const lines = SIDES.map(
    (side) =>
      html`<div>
        <small>${seedsByTeamId.get(getSideTeamId(match, side))}</small>
        <span class="name ${getSideClass(match, side)}">${match.lineups[side].name}</span>
        ${games.map((game) => html`<b>${getPoints(game, side)}</b>`)}
      </div>`,
  );
  const details = joinDetails(
    match.bracketSlot === BRONZE_SLOT && match.roundLabel,
    formatTime(match.scheduledAt, match.timeZone),
    isSettled(match) && match.concession ? getStatusBadge(match).label : formatCourt(match),
  );
  return html`${lines}<small>${details}</small>`;
}
