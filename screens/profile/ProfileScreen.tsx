import { AppearanceField } from '@/components/profile/AppearanceField';
import { SignOutButton } from '@/components/profile/SignOutButton';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { Pill } from '@/components/ui/Pill';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { TabScreen } from '@/components/ui/screen/TabScreen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { formatRating } from '@/domain/format/rating';
import { useMyProfile } from '@/slices/accountApi';

export function ProfileScreen() {
  const profileQuery = useMyProfile();
  return (
    <TabScreen title="Profile">
      <QueryBoundary query={profileQuery} skeleton={<SkeletonList count={0} heroHeight={108} />}>
        {({ displayName, username, skillRating }) => (
          <Hero>
            <Row gap="lg">
              <Avatar name={displayName} size={68} />
              <Column gap="xs" isFlexible>
                <Text variant="heading">{displayName}</Text>
                <Text variant="secondary">@{username}</Text>
                <Pill tone="ball" label={`Rating ${formatRating(skillRating)}`} />
              </Column>
            </Row>
          </Hero>
        )}
      </QueryBoundary>
      <Card>
        <AppearanceField />
      </Card>
      <SignOutButton />
    </TabScreen>
  );
}
