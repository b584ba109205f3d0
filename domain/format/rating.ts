import { SKILL_RATINGS } from '@/domain/core/fieldSchemas';

export const ALL_LEVELS_LABEL = 'All levels';

export function formatRating(rating: number): string {
  return rating.toFixed(1);
}

export function formatRatingRange(skillMin: number, skillMax: number): string {
  if (SKILL_RATINGS.every((rating) => rating >= skillMin && rating <= skillMax)) {
    return ALL_LEVELS_LABEL;
  }
  if (skillMin === skillMax) return formatRating(skillMin);
  return `${formatRating(skillMin)}–${formatRating(skillMax)}`;
}
