import { z } from 'zod';

import { latitudeSchema, longitudeSchema, timeZoneSchema } from '@/domain/core/fieldSchemas';

export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const placeSchema = z.object(
  {
    /** Town and state, such as "Austin, TX". */
    name: z.string().min(1).max(100),
    ...coordinatesSchema.shape,
    timeZone: timeZoneSchema,
  },
  'Choose a town or ZIP code.',
);
export type Place = z.infer<typeof placeSchema>;
