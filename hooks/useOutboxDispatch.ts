import type { Dispatch } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';

import type { OutboxThunk } from '@/slices/outboxThunks';

export const useOutboxDispatch = useDispatch.withTypes<
  ((thunk: OutboxThunk) => Promise<void>) & Dispatch
>();
