import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const sessionUserSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  isEmailVerified: z.boolean(),
});
type SessionUser = z.infer<typeof sessionUserSchema>;

export const sessionStateSchema = z.object({
  user: sessionUserSchema.nullable(),
  /** Why the last session ended. Auth ends one itself when it is revoked or its account is gone. */
  endReason: z.enum(['signed_out', 'expired']).nullable().catch(null),
});
export type SessionState = z.infer<typeof sessionStateSchema>;

const initialState: SessionState = { user: null, endReason: null };

/** Mirrors Firebase Auth. It is persisted, so launch does not wait for Auth's network request. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSessionUser(state, action: PayloadAction<SessionUser | null>) {
      if (action.payload) state.endReason = null;
      else if (state.user) state.endReason ??= 'expired';
      state.user = action.payload;
    },
    markSignOutRequested(state) {
      state.endReason = 'signed_out';
    },
  },
  selectors: {
    selectSessionUser: (state) => state.user,
    selectUserId: (state) => state.user?.id ?? null,
    selectHasSessionExpired: (state) => state.endReason === 'expired',
  },
});

export const { setSessionUser, markSignOutRequested } = sessionSlice.actions;
export const { selectSessionUser, selectUserId, selectHasSessionExpired } = sessionSlice.selectors;
