import { useSelector } from 'react-redux';

import { selectIsOnline } from '@/slices/connectionSlice';
import { selectUserId } from '@/slices/sessionSlice';

/** The signed-in user's id. It is empty only while signed-in screens unmount after sign-out. */
export function useUserId(): string {
  return useSelector(selectUserId) ?? '';
}

export function useIsOnline(): boolean {
  return useSelector(selectIsOnline);
}
