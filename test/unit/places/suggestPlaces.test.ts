import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { suggestPlaces } from '@/domain/places/suggestPlaces';
import { loadPlaceIndex } from '@/services/loadPlaceIndex';

const index = await loadPlaceIndex();
const suggestTitles = (text: string) => suggestPlaces(index, text).map(({ title }) => title);

describe('towns', () => {
  test.each([
    ['aust', 'Austin, TX'],
    ['  AUSTIN,TX ', 'Austin, TX'],
    ['austin minnesota', 'Austin, MN'],
    ['Austin, Texas, USA', 'Austin, TX'],
    ['portland me', 'Portland, ME'],
    ['springf il', 'Springfield, IL'],
    ['charleston west virginia', 'Charleston, WV'],
    ['montreal', 'Montréal, QC'],
    ['Montréal, Québec, Canada', 'Montréal, QC'],
    ['quebec city', 'Québec City, QC'],
    ['San José', 'San Jose, CA'],
    ['st paul', 'Saint Paul, MN'],
    ['saint louis', 'St. Louis, MO'],
    ['St.Louis', 'St. Louis, MO'],
    ['st johns nl', "St. John's, NL"],
    ['ft worth', 'Fort Worth, TX'],
    ['mt pleasant sc', 'Mount Pleasant, SC'],
    ['helena mt', 'Helena, MT'],
    ['n las vegas', 'North Las Vegas, NV'],
    ['winston salem', 'Winston-Salem, NC'],
    ['coeur d’alene', "Coeur d'Alene, ID"],
    ['o fallon mo', "O'Fallon, MO"],
    ['new york, ny', 'New York City, NY'],
    ['nyc', 'New York City, NY'],
    ['Washington, D.C.', 'Washington, DC'],
    ['vegas', 'Las Vegas, NV'],
    ['little canada', 'Little Canada, MN'],
    ['100 mile', '100 Mile House, BC'],
  ])('%j suggests %s first', (text, expected) => {
    expect(suggestTitles(text)[0]).toBe(expected);
  });

  test('towns that share a name are largest first', () => {
    expect(suggestTitles('springfield').slice(0, 3)).toEqual([
      'Springfield, MO',
      'Springfield, MA',
      'Springfield, IL',
    ]);
  });

  test('an unfinished "st" is both a prefix and an abbreviation', () => {
    expect(suggestTitles('st')).toEqual(expect.arrayContaining(['Stockton, CA', 'Saint Paul, MN']));
  });

  test('any town is found by its displayed name', () => {
    fc.assert(
      fc.property(fc.nat(index.towns.length - 1), (townIndex) => {
        const { name } = index.towns[townIndex].place;
        expect(suggestTitles(name).slice(0, 2)).toContain(name);
      }),
    );
  });
});

describe('ZIP codes', () => {
  test.each(['78704', '78704-1234', '78704 1234', '787041234', '78704-1', 'Austin, TX 78704'])(
    '%j resolves to one ZIP code',
    (text) => {
      expect(suggestPlaces(index, text)).toMatchObject([
        { title: '78704', place: { name: 'Austin, TX', timeZone: 'America/Chicago' } },
      ]);
    },
  );

  test('a leading zero is kept', () => {
    expect(suggestPlaces(index, '02139')[0].place.name).toBe('Cambridge, MA');
  });

  test('a partial code suggests its completions', () => {
    expect(suggestTitles('7870').slice(0, 2)).toEqual(['78701', '78702']);
  });

  test('a PO box code suggests the others of its district', () => {
    expect(suggestTitles('10008')).toContain('10007');
  });
});

test.each(['', ' , ', 'zzzzqq', '00000', '🏓', '.*'])('%j suggests nothing', (text) => {
  expect(suggestTitles(text)).toEqual([]);
});

test('any text yields distinct suggestions', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      const titles = suggestTitles(text);
      expect(new Set(titles).size).toBe(titles.length);
    }),
  );
});
