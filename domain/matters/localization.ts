import {localizeText, type CatalogueText, type Language} from '../language';
import type {FieldDefinition, FormField} from './formSchema';
import type {
  Material,
  MaterialDefinition,
  Matter,
  MatterDefinition,
} from './matterSchemas';

export const localizeOptionalText = (
  text: CatalogueText | undefined,
  language: Language,
): string | undefined => text && localizeText(text, language);

const localizeField = (
  field: FieldDefinition,
  language: Language,
): FormField => ({
  ...field,
  label: localizeText(field.label, language),
  hint: localizeOptionalText(field.hint, language),
  section: localizeOptionalText(field.section, language),
  options: field.options?.map(({value, label}) => ({
    value,
    label: localizeText(label, language),
  })),
});

export const localizeMaterial = (
  {id, name, hint}: MaterialDefinition,
  language: Language,
): Material => ({
  id,
  name: localizeText(name, language),
  hint: localizeOptionalText(hint, language),
});

export const localizeMatter = (
  matter: MatterDefinition,
  language: Language,
): Matter => ({
  ...matter,
  name: localizeText(matter.name, language),
  department: localizeText(matter.department.name, language),
  summary: localizeText(matter.summary, language),
  requirements: matter.requirements.map(text => localizeText(text, language)),
  officeAddress: localizeText(matter.officeAddress, language),
  formSchema: {
    fields: matter.formSchema.fields.map(field =>
      localizeField(field, language),
    ),
  },
  materials: matter.materials.map(({name}) => localizeText(name, language)),
  materialDetails: matter.materials.map(material =>
    localizeMaterial(material, language),
  ),
});
