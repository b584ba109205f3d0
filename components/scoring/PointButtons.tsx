import { memo, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { InstantTouchable } from '@/components/ui/InstantTouchable';
import { DISABLED_OPACITY, radii } from '@/constants/layout';
import { OnHeroContext } from '@/context/ThemeContext';
import type { Match } from '@/domain/matches/match';
import { ENTRY } from '@/domain/scoring/entries';
import type { Side } from '@/domain/scoring/scoringRules';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useRecordEntry } from '@/hooks/useRecordEntry';

interface PointButtonProps {
  match: Match;
  side: Side;
}

export const AddPointButton = memo(function AddPointButton({
  match,
  side,
  isWide,
}: PointButtonProps & { isWide: boolean }) {
  const { colors } = useAppTheme();
  const isOnHero = useContext(OnHeroContext);
  const recordEntry = useRecordEntry(match);
  return (
    <InstantTouchable
      label={`Point for ${match.lineups[side].name}`}
      onPress={() => recordEntry(ENTRY[`addPoint${side}`])}
      style={[
        styles.button,
        isWide ? styles.addWide : styles.add,
        { backgroundColor: isOnHero ? colors.ball : colors.primary },
      ]}
    >
      <Icon name="plus" size={52} color={isOnHero ? 'onBall' : 'onPrimary'} />
    </InstantTouchable>
  );
});

export const RemovePointButton = memo(function RemovePointButton({
  match,
  side,
  isDisabled,
}: PointButtonProps & { isDisabled: boolean }) {
  const { colors } = useAppTheme();
  const isOnHero = useContext(OnHeroContext);
  const recordEntry = useRecordEntry(match);
  return (
    <InstantTouchable
      label={`Take a point off ${match.lineups[side].name}`}
      isDisabled={isDisabled}
      onPress={() => recordEntry(ENTRY[`removePoint${side}`])}
      style={[
        styles.button,
        styles.remove,
        isOnHero
          ? { backgroundColor: colors.heroOverlay }
          : { borderWidth: 1, borderColor: colors.buttonBorder },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name="minus" size={28} />
    </InstantTouchable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: 28 },
  add: { width: '34%', alignSelf: 'stretch' },
  addWide: { flex: 1, height: 80 },
  remove: { width: 56, height: 56, borderRadius: radii.full },
  disabled: { opacity: DISABLED_OPACITY },
});
