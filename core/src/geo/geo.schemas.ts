import * as z from 'zod';
import {latitudeSchema, longitudeSchema} from '../documents';

export const coordinatesSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
});
export type Coordinates = z.output<typeof coordinatesSchema>;

export const reverseGeocodeResponseSchema = z.object({
  /** Null when nothing is near. */
  address: z.string().nullable(),
  /** True when `address` is the nearest locality instead of a street address. */
  isApproximate: z.boolean(),
});
export type ReverseGeocodeResponse = z.output<
  typeof reverseGeocodeResponseSchema
>;
