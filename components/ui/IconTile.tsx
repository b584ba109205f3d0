import type { Tone } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'info', size = 42 }: IconTileProps) {
  const { foreground, background } = useAppTheme().tones[tone];
  return (
    <Row
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: background }}
    >
      <Icon name={icon} size={size / 2} tint={foreground} />
    </Row>
  );
}
