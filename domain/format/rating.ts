import { SKILL_RATINGS } from '@/domain/core/fieldSchemas';

export function formatRating(rating: number): string {
  return rating.toFixed(1);
}

export function formatRatingRange(skillMin: number, skillMax: number): string {
  if (SKILL_RATINGS.every((rating) => rating >= skillMin && rating <= skillMax)) {
    return 'All levels';
  }
  if (skillMin === skillMax) return formatRating(skillMin);
  return `${formatRating(skillMin)}–${formatRating(skillMax)}`;
}
