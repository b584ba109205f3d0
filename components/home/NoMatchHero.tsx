import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { MY_SCHEDULE_PATH } from '@/domain/core/routes';

/** Replaces the next match for a user who has events, but no match to play. */
export function NoMatchHero() {
  return (
    <Hero>
      <Pill label="Coming up" />
      <Text role="heading" aria-level={2} variant="title">
        No matches scheduled
      </Text>
      <Column gap="lg">
        <Text color="muted">We’ll tell you as soon as your next one is published.</Text>
        <Button
          label="My schedule"
          icon="calendar-blank-outline"
          variant="onHero"
          onPress={() => router.push(MY_SCHEDULE_PATH)}
        />
      </Column>
    </Hero>
  );
}
