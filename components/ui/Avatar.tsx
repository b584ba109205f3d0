import sumBy from 'lodash/sumBy';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';

import { radii } from '@/constants/layout';
import { fontFamilies } from '@/constants/typography';
import { OnHeroContext } from '@/context/ThemeContext';
import { getInitials } from '@/domain/format/text';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Row } from './Flex';

/** Decorative initials. The tint depends only on `name`, so it is the same on every screen. */
export function Avatar({ name, size = 36 }: { name: string; size?: number }) {
  const { avatarTints, colors, tones } = useAppTheme();
  const nameHash = sumBy([...name], (character) => character.charCodeAt(0));
  const { foreground, background } = useContext(OnHeroContext)
    ? { foreground: colors.onHero, background: colors.heroOverlay }
    : (avatarTints[nameHash % avatarTints.length] ?? tones.info);

  return (
    <PaperAvatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={foreground}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: background }}
      // Android scales a set line height past the cap, which pushes the initials off center.
      labelStyle={{ fontFamily: fontFamilies.bold, fontSize: size * 0.36, lineHeight: undefined }}
    />
  );
}

interface AvatarStackProps {
  names: readonly string[];
  maxCount?: number;
}

export function AvatarStack({ names, maxCount = 3 }: AvatarStackProps) {
  const { colors } = useAppTheme();
  return (
    <Row gap="none">
      {names.slice(0, maxCount).map((name, index) => (
        <View
          key={index}
          style={[styles.ring, { borderColor: colors.card }, index > 0 && styles.overlapping]}
        >
          <Avatar name={name} size={34} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 2, borderRadius: radii.full },
  overlapping: { marginLeft: -7 },
});
