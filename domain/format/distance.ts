/** "2.4 mi", "18 mi". Venues are located by town or ZIP code, so less than a mile is not exact. */
export function formatMiles(miles: number): string {
  if (miles < 1) return 'Under 1 mi';
  return `${miles.toLocaleString('en-US', { maximumFractionDigits: miles < 10 ? 1 : 0 })} mi`;
}
