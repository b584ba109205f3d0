// The list lengths are coprime, so that no combination repeats within 31 × 29 names.
const GIVEN_NAMES = (
  'Lee Robin Maria James Aiko Carlos Priya Tom Grace Omar Helen Marcus Nina Walt Sofia Dev Joan ' +
  'Andre Mei Frank Tessa Hugo Ruth Kofi Elena Bill Yara Owen Carol Ivan Paula'
).split(' ');

const FAMILY_NAMES = (
  'Morgan Tran Alvarez Whitaker Kato Mendez Nair Becker Liu Haddad Brooks Bell Petrov Jensen ' +
  'Rossi Patel Fischer Dubois Chen Doyle Park Silva Cohen Mensah Novak Carter Aziz Walsh Young'
).split(' ');

export function getSampleName(index: number): string {
  return `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`;
}
