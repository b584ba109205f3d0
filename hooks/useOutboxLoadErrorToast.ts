import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { showErrorToast } from '@/lib/toast';
import { selectHasLoadError } from '@/slices/outboxSlice';

/** Reports a damaged outbox entry. The outbox is restored before the toast host is mounted. */
export function useOutboxLoadErrorToast(): void {
  const hasLoadError = useSelector(selectHasLoadError);
  useEffect(() => {
    if (hasLoadError)
      showErrorToast('This phone couldn’t read a saved score. Check your latest match.');
  }, [hasLoadError]);
}
