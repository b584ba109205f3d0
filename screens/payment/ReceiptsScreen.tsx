import { router } from 'expo-router';

import { ReceiptCard } from '@/components/payment/ReceiptCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useMyReceipts } from '@/slices/paymentsApi';

export function ReceiptsScreen() {
  const receiptsQuery = useMyReceipts();
  return (
    <StackScreen title="Receipts" subtitle="Your entry fees and refunds" isScrollable={false}>
      <QueryBoundary query={receiptsQuery} skeleton={<SkeletonList rowHeight={112} />}>
        {(payments) => (
          <ScreenList
            data={payments}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ReceiptCard payment={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="receipt-text-outline"
                title="No receipts yet"
                message="Entry fees that you pay by card show up here, with any refunds."
                action={{ label: 'Find an event', onPress: () => router.navigate('/discover') }}
              />
            }
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
