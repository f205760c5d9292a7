import type {LocalizedText} from '../../../domain/language';
import type {FieldDefinition} from '../../../domain/matters/formSchema';
import type {
  MaterialDefinition,
  MatterDefinition,
} from '../../../domain/matters/matterSchemas';

/** Chinese and English in one literal, which keeps the sample catalogue compact. */
type BilingualText = `${string}|${string}`;

export const parseText = (text: BilingualText): LocalizedText => {
  const [zh = '', en = ''] = text.split('|');
  return {zh, en};
};

type FieldOptions = Partial<
  Omit<FieldDefinition, 'hint' | 'section' | 'options'> & {
    hint: BilingualText;
    section: BilingualText;
    options: Record<string, BilingualText>;
  }
>;

export const defineField = (
  key: string,
  type: FieldDefinition['type'],
  label: BilingualText,
  {hint, section, options, ...rules}: FieldOptions = {},
): FieldDefinition => ({
  key,
  type,
  label: parseText(label),
  hint: hint && parseText(hint),
  section: section && parseText(section),
  options:
    options &&
    Object.entries(options).map(([value, text]) => ({
      value,
      label: parseText(text),
    })),
  required: true,
  ...rules,
});

export const defineMaterial = (
  id: string,
  name: BilingualText,
  hint?: BilingualText,
): MaterialDefinition => ({
  id,
  name: parseText(name),
  hint: hint && parseText(hint),
});

interface SampleMatter extends Pick<
  MatterDefinition,
  'id' | 'category' | 'limitDays' | 'materials'
> {
  name: BilingualText;
  summary: BilingualText;
  requirements: BilingualText[];
  fields: FieldDefinition[];
  feeFen?: number;
  fullyOnline?: boolean;
}

export const defineDepartment = (
  department: {id: string; name: BilingualText; address: BilingualText},
  matters: SampleMatter[],
): MatterDefinition[] =>
  matters.map(({name, summary, requirements, fields, ...matter}) => ({
    feeFen: 0,
    fullyOnline: true,
    ...matter,
    name: parseText(name),
    department: {id: department.id, name: parseText(department.name)},
    officeAddress: parseText(department.address),
    summary: parseText(summary),
    requirements: requirements.map(parseText),
    formSchema: {fields},
  }));
