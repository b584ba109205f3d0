import { Hero } from '@/components/ui/Hero';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { HUE_BY_FORMAT } from '@/constants/theme';

export function StageHero({
  stage,
  headline,
  detail,
}: Record<'stage' | 'headline' | 'detail', string>) {
  return (
    <Hero hue={HUE_BY_FORMAT.tournament}>
      <Pill label={stage} />
      <Text variant="score">{headline}</Text>
      <Text variant="secondary">{detail}</Text>
    </Hero>
  );
}
