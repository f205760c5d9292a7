import {z} from 'zod';
import {catalogueText} from '../language';
import {fen} from '../money';
import {formDefinition, formSchema} from './formSchema';

/** The portal's identifier of a matter, department or material. */
export const portalId = z.string().regex(/^[\w-]{1,64}$/);

export const matterCategory = z.enum([
  'identity',
  'social_security',
  'health',
  'housing',
  'family',
  'business',
  'education',
  'transport',
  'other',
]);
export type MatterCategory = z.infer<typeof matterCategory>;

const materialDefinition = z.object({
  /** Shared by every matter that needs the same document, which allows reuse. */
  id: portalId,
  name: catalogueText,
  hint: catalogueText.optional(),
});
export type MaterialDefinition = z.infer<typeof materialDefinition>;

export const hasUniqueIds = (items: {id: string}[]): boolean =>
  new Set(items.map(({id}) => id)).size === items.length;

/** A matter as the portal publishes it, before localization. */
export const matterDefinition = z.object({
  id: portalId,
  name: catalogueText,
  department: z.object({id: portalId, name: catalogueText}),
  category: matterCategory,
  summary: catalogueText,
  requirements: z.array(catalogueText).max(30),
  /** Working days from acceptance. */
  limitDays: z.int().min(1),
  fullyOnline: z.boolean(),
  officeAddress: catalogueText,
  feeFen: fen.nonnegative(),
  formSchema: formDefinition,
  materials: z.array(materialDefinition).max(20).refine(hasUniqueIds),
});
export type MatterDefinition = z.infer<typeof matterDefinition>;

export const material = z.object({
  id: portalId,
  name: z.string(),
  hint: z.string().optional(),
});
export type Material = z.infer<typeof material>;

export const matter = z.object({
  id: portalId,
  name: z.string(),
  department: z.string(),
  category: matterCategory,
  summary: z.string(),
  requirements: z.array(z.string()),
  limitDays: z.int(),
  fullyOnline: z.boolean(),
  officeAddress: z.string(),
  feeFen: fen,
  formSchema,
  /** The values that an upload's `materialName` accepts. */
  materials: z.array(z.string()),
  materialDetails: z.array(material),
});
export type Matter = z.infer<typeof matter>;
