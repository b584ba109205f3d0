import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useGetFeeAvailabilityQuery } from '@/slices/paymentsApi';

/** The Organize tab of a user who has no event yet. */
export function OrganizerIntroduction({ onCreate }: { onCreate(): void }) {
  const canChargeFees = useGetFeeAvailabilityQuery().data?.isAvailable;
  return (
    <>
      <Hero>
        <Column gap="lg">
          <Column gap="xs">
            <Text role="heading" aria-level={2} variant="title">
              Run your own league or tournament
            </Text>
            <Text>Three short steps, then share one code.</Text>
          </Column>
          <Button label="Create event" icon="plus" variant="ball" onPress={onCreate} />
        </Column>
      </Hero>
      <Card>
        <Column>
          <ListRow
            icon="account-multiple-plus-outline"
            title="Players sign themselves up"
            subtitle="With partners, waitlist and approvals"
          />
          <ListRow
            icon="calendar-check-outline"
            title="Schedules and brackets"
            subtitle="Fitted to your dates and your courts"
          />
          <ListRow
            icon="podium"
            title="Live standings"
            subtitle="Updated as players confirm their scores"
          />
          <ListRow
            icon="bullhorn-outline"
            title="No more group texts"
            subtitle="One announcement reaches everyone"
          />
          {canChargeFees && (
            <ListRow
              icon="bank-outline"
              title="Entry fees paid out to you"
              subtitle="Dinkwell takes no cut"
            />
          )}
        </Column>
      </Card>
    </>
  );
}
