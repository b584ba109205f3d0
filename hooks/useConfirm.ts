import { useContext } from 'react';

import { ConfirmContext, type Confirm } from '@/context/ConfirmContext';

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires an OverlayProvider');
  return confirm;
}
