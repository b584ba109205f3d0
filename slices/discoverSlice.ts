import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  DEFAULT_FILTERS,
  discoverFiltersSchema,
  type DiscoverFilters,
} from '@/domain/discover/filters';
import { originChoiceSchema, type OriginChoice } from '@/domain/discover/searchOrigin';
import { getDistanceMiles } from '@/domain/places/distance';
import { coordinatesSchema, type Coordinates } from '@/domain/places/place';

import { clearSavedQueries } from './savedQueriesSlice';

/** The location is part of the query's cache key, so position noise must not change it. */
const MIN_MOVEMENT_MILES = 0.25;

const stateSchema = z.object({
  filters: discoverFiltersSchema,
  originChoice: originChoiceSchema,
  deviceLocation: coordinatesSchema.nullable(),
});

const initialState: z.infer<typeof stateSchema> = {
  filters: DEFAULT_FILTERS,
  originChoice: 'device',
  deviceLocation: null,
};

export const storedDiscoverStateSchema = stateSchema.catch(initialState);

/** Discover's search settings. They reveal where a user is, so sign-out clears them. */
export const discoverSlice = createSlice({
  name: 'discover',
  initialState,
  reducers: {
    updateFilters(state, action: PayloadAction<Partial<DiscoverFilters>>) {
      Object.assign(state.filters, action.payload);
    },
    setOriginChoice(state, action: PayloadAction<OriginChoice>) {
      state.originChoice = action.payload;
    },
    chooseDeviceLocation(state, action: PayloadAction<Coordinates>) {
      state.originChoice = 'device';
      state.deviceLocation = action.payload;
    },
    setDeviceLocation(state, { payload: location }: PayloadAction<Coordinates | null>) {
      const previous = state.deviceLocation;
      if (previous && location && getDistanceMiles(previous, location) < MIN_MOVEMENT_MILES) return;
      state.deviceLocation = location;
    },
  },
  extraReducers: (builder) => builder.addCase(clearSavedQueries, () => initialState),
  selectors: {
    selectFilters: (state) => state.filters,
    selectOriginChoice: (state) => state.originChoice,
    selectDeviceLocation: (state) => state.deviceLocation,
  },
});

export const { updateFilters, setOriginChoice, chooseDeviceLocation, setDeviceLocation } =
  discoverSlice.actions;
export const { selectFilters, selectOriginChoice, selectDeviceLocation } = discoverSlice.selectors;
