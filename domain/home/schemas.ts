import {z} from 'zod';

export const bounds = z.object({
  south: z.number(),
  west: z.number(),
  north: z.number(),
  east: z.number(),
});
export type Bounds = z.infer<typeof bounds>;

export const region = z.object({
  name: z.string(),
  operator: z.string(),
  filingNumber: z.string(),
  serviceCounter: z.string(),
  serviceHotline: z.string(),
  insurerHotline: z.string(),
  /** The only origins that the app's web view loads. */
  webOrigins: z.array(z.string()),
});
export type Region = z.infer<typeof region>;

export const searchHit = z.object({
  kind: z.enum(['matter', 'hospital', 'doctor', 'busLine']),
  /** The id of the entity to open. For a doctor it is the department's id. */
  id: z.string(),
  /** Set when `kind` is `doctor`. */
  doctorId: z.string().optional(),
  title: z.string(),
  subtitle: z.string(),
});
export type SearchHit = z.infer<typeof searchHit>;
