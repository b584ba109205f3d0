import { describe, expect, it } from 'vitest';

import { buildPlayer, buildRoster } from '@/test/fixtures/rosterDocuments';
import { listRosterItems } from '@/utils/roster/listRosterItems';

import { RosterDriver } from './RosterDriver';

const roster = buildRoster(
  new RosterDriver({ capacity: 2 }).context,
  ['Zoë Walsh', 'Ann O’Neil', 'Tom Park', 'Bill Park'].map((displayName, index) => ({
    id: `team-${index}`,
    members: [buildPlayer(`player${index}`, { displayName })],
  })),
);

function listTexts(searchText: string): string[] {
  return listRosterItems(roster, ['approval', 'spot', 'waitlist'], searchText).map((item) =>
    item.type === 'header' ? item.title : item.team.name,
  );
}

describe('listRosterItems', () => {
  it('sorts playing teams by name, and the waitlist by position', () => {
    expect(listTexts('')).toEqual([
      'Playing · 2',
      'Ann O’Neil',
      'Zoë Walsh',
      'Waitlist · 2',
      'Tom Park',
      'Bill Park',
    ]);
  });

  it.each([
    ['ZOE', 'Zoë Walsh'],
    ["o'neil", 'Ann O’Neil'],
    [' park  tom ', 'Tom Park'],
    ['@player3', 'Bill Park'],
  ])('finds "%s"', (searchText, expectedName) => {
    expect(listTexts(searchText).slice(1)).toEqual([expectedName]);
  });
});
