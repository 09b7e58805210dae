import * as z from 'zod';
import {idSchema} from '../documents';

export const speciesMergeRequestSchema = z.object({targetSpeciesId: idSchema});
export type SpeciesMergeRequest = z.output<typeof speciesMergeRequestSchema>;

export const speciesMergeResultSchema = z.object({movedPlantCount: z.int()});
export type SpeciesMergeResult = z.output<typeof speciesMergeResultSchema>;
