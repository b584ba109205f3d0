import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { z } from 'zod';

import { matchSchema } from '@/domain/matches/match';
import { logError } from '@/lib/logError';

/** Every field has a `catch` default, so a missing or damaged value resets only that field. */
const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  isCallSpoken: z.boolean().catch(false),
  /** The last outcome of `PushService.register`. */
  pushPermission: z.enum(['undetermined', 'granted', 'denied']).catch('undetermined'),
  isPushOfferDismissed: z.boolean().catch(false),
  /** Lets the next export cancel the calendar entries of matches that no longer exist. */
  lastCalendarExport: z
    .object({
      userId: z.string(),
      matches: z.array(matchSchema.pick({ id: true, scheduledAt: true, durationMinutes: true })),
    })
    .nullable()
    .catch(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** Settings of this device. They have their own storage key and survive sign-out. */
const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    updatePreferences: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { updatePreferences } = preferencesSlice.actions;

export const preferencesReducer = persistReducer(
  {
    key: 'preferences',
    storage: AsyncStorage,
    timeout: 0,
    migrate: async (storedState) =>
      storedState && { ...preferencesSchema.parse(storedState), _persist: storedState._persist },
    writeFailHandler: (error) => logError('Saving preferences', error),
  },
  preferencesSlice.reducer,
);
