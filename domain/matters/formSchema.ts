import {z} from 'zod';
import {catalogueText} from '../language';
import {stopAtFirstInvalidElement} from '../validation';

const fieldKey = z
  .string()
  .regex(/^[a-z]\w{0,63}$/)
  // Answers are plain objects, so a key such as `constructor` would read an inherited value.
  .refine(key => !(key in Object.prototype));

const createFormFieldSchema = <Text extends z.ZodType>(text: Text) =>
  z.object({
    key: fieldKey,
    type: z.enum([
      'text',
      'long_text',
      'number',
      'date',
      'single_choice',
      'multiple_choice',
      'yes_no',
      'id_number',
      'mobile',
    ]),
    label: text,
    hint: text.optional(),
    /** Title of the section that starts at this field. */
    section: text.optional(),
    required: z.boolean(),
    maxLength: z.int().min(1).max(2000).optional(),
    min: z.number().optional(),
    max: z.number().optional(),
    /** Decimal places that a number may have. The default is 0. */
    decimals: z.int().min(0).max(4).optional(),
    /** Both ranges include today. */
    dateRange: z.enum(['past', 'future']).optional(),
    options: z
      .array(z.object({value: z.string().regex(/^[\w-]{1,64}$/), label: text}))
      .max(100)
      .optional(),
    /** The field applies only if the earlier field `key` has one of `values`. */
    showWhen: z
      .object({
        key: fieldKey,
        values: z.array(z.union([z.string().regex(/^[\w-]+$/), z.boolean()])),
      })
      .optional(),
    /** `key` means the same in every matter, so an earlier answer prefills the field. */
    reusable: z.boolean().optional(),
  });

const formField = createFormFieldSchema(z.string());
export type FormField = z.infer<typeof formField>;

const fieldDefinition = createFormFieldSchema(catalogueText);
export type FieldDefinition = z.infer<typeof fieldDefinition>;

/** Validation ignores labels, so it takes a field before or after localization. */
export type FieldRules = FormField | FieldDefinition;

export const formSchema = z.object({fields: z.array(formField)});

const isFieldConsistent = (
  {key, type, options, showWhen}: FieldDefinition,
  index: number,
  fields: FieldDefinition[],
) => {
  const earlierKeys = fields.slice(0, index).map(field => field.key);
  return (
    !earlierKeys.includes(key) &&
    (!showWhen || earlierKeys.includes(showWhen.key)) &&
    (!type.endsWith('_choice') || Boolean(options?.length))
  );
};

export const formDefinition = z.object({
  fields: z
    .array(fieldDefinition)
    .max(100)
    .refine(fields => fields.every(isFieldConsistent)),
});

const answer = z.union([
  z.string(),
  z.number(),
  z.boolean(),
  stopAtFirstInvalidElement(z.array(z.string())),
  z.null(),
]);
export type Answer = z.infer<typeof answer>;

/** Unvalidated, because a draft stores incomplete and invalid input unchanged. */
export const answers = z.record(z.string(), answer);
export type Answers = z.infer<typeof answers>;
