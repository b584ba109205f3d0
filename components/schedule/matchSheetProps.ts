import type { Match } from '@/domain/matches/match';
import type { SheetState } from '@/hooks/useFormSheet';

export interface MatchSheetProps extends SheetState {
  match: Match;
}
