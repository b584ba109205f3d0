import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const sessionUserSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  isEmailVerified: z.boolean(),
});
type SessionUser = z.infer<typeof sessionUserSchema>;

export const sessionStateSchema = z.object({ user: sessionUserSchema.nullable() });

const initialState: z.infer<typeof sessionStateSchema> = { user: null };

/** Mirrors Firebase Auth. It is persisted, so launch does not wait for Auth's network request. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSessionUser(state, action: PayloadAction<SessionUser | null>) {
      state.user = action.payload;
    },
  },
  selectors: {
    selectSessionUser: (state) => state.user,
    selectUserId: (state) => state.user?.id ?? null,
  },
});

export const { setSessionUser } = sessionSlice.actions;
export const { selectSessionUser, selectUserId } = sessionSlice.selectors;
