import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { User } from '@/domain/account/user';
import { formatRating } from '@/domain/format/rating';

import { RecordSummary } from './RecordSummary';

export function ProfileHero({ profile }: { profile: User }) {
  const { displayName, username, skillRating } = profile;
  return (
    <Hero>
      <Row gap="lg">
        <Avatar name={displayName} size={68} />
        <Column gap="xs" isFlexible>
          <Text variant="heading">{displayName}</Text>
          <Text variant="secondary" selectable>
            @{username}
          </Text>
          <Pill tone="ball" label={`Rating ${formatRating(skillRating)}`} />
        </Column>
      </Row>
      <RecordSummary />
    </Hero>
  );
}
