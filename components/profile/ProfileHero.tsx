import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { User } from '@/domain/account/user';
import { formatRating } from '@/domain/format/rating';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { RecordSummary } from './RecordSummary';

export function ProfileHero({ profile }: { profile: User }) {
  const { displayName, username, skillRating } = profile;
  const isNarrow = useIsNarrow();
  const isStacked = useIsLargeText();
  const Layout = isStacked ? Column : Row;
  return (
    <Hero>
      <Layout gap="md">
        <Avatar name={displayName} size={isNarrow ? 52 : 68} />
        <Column gap="xs" isFlexible={!isStacked}>
          <Text variant="heading">{displayName}</Text>
          <Text variant="secondary" selectable>
            @{username}
          </Text>
          <Pill tone="ball" label={`Rating ${formatRating(skillRating)}`} />
        </Column>
      </Layout>
      <RecordSummary />
    </Hero>
  );
}
