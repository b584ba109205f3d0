import fc from 'fast-check';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { expect, test } from 'vitest';

import { layOutBracket } from '@/domain/tournaments/bracketLayout';
import { listBracketNodes } from '@/domain/tournaments/bracketNodes';
import { buildLeagueScope, EVENT_CREATED_AT } from '@/test/fixtures/eventDocuments';
import { buildLineup, buildMatch } from '@/test/fixtures/matchDocuments';
import { html } from '@/utils/print/html';
import { renderSchedule } from '@/utils/print/scheduleDocument';
import { splitBracket } from '@/utils/print/splitBracket';

const MARKUP = '<img src=x onerror="alert(1)">';
const context = { ...buildLeagueScope({ name: MARKUP, venueName: MARKUP }), now: EVENT_CREATED_AT };

test('no interpolated string becomes markup', () => {
  fc.assert(fc.property(fc.string(), (text) => !/[<>"']/.test(html`${[text]}`.markup)));
});

test('names in a printed schedule stay text', () => {
  const lineups = { A: buildLineup(MARKUP, [MARKUP]), B: buildLineup('B', ['b']) };
  const page = renderSchedule(context, [buildMatch({ lineups })]);
  expect(page).not.toContain('<img');
  expect(page).toContain('&lt;img src=x');
});

test('an unplayed best of three has six empty score boxes', () => {
  const page = renderSchedule(context, [buildMatch({ bestOf: 3 })]);
  expect(page.match(/class="points"><\/span/g)).toHaveLength(6);
});

test('the pages of any bracket show each match once, at most nine cards high', () => {
  const metrics = { cardWidth: 1, cardHeight: 1, columnGap: 0, rowGap: 0 };
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 256 }), fc.boolean(), (seedCount, hasBronzeMatch) => {
      const nodes = listBracketNodes({ seeds: range(seedCount), hasBronzeMatch });
      const printedSlots = splitBracket(nodes).flatMap((part) => {
        const { cards, height } = layOutBracket(part.nodes, metrics);
        expect(height).toBeLessThanOrEqual(9);
        return cards.map(({ slot }) => part.getBracketSlot(slot));
      });
      expect(sortBy(printedSlots)).toEqual(sortBy(nodes.map(({ slot }) => slot)));
    }),
  );
});
