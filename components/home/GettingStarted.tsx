import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';

export function GettingStarted() {
  return (
    <>
      <Hero>
        <Pill label="Get on the court" />
        <Text role="heading" aria-level={2} variant="title">
          Join or create an event
        </Text>
        <Column gap="lg">
          <Text color="muted">Find a league near you, or run your own.</Text>
          <Row isWrapping>
            <Button
              label="Discover"
              icon="compass"
              variant="ball"
              isFlexible
              onPress={() => router.navigate('/discover')}
            />
            <Button
              label="Organize"
              icon="clipboard-list-outline"
              variant="onHero"
              isFlexible
              onPress={() => router.navigate('/organize')}
            />
          </Row>
        </Column>
      </Hero>
      <SectionHeader title="How it works" />
      <Card>
        <ListRow
          icon="map-marker-radius-outline"
          title="Find your game"
          subtitle="Browse nearby, or use an invite code"
        />
        <ListRow
          icon="scoreboard-outline"
          tone="warning"
          title="Score at the court"
          subtitle="It works with no signal, too"
        />
        <ListRow
          icon="podium"
          tone="success"
          title="Climb the standings"
          subtitle="They move as results come in"
        />
      </Card>
    </>
  );
}
