import { v4 as uuid } from 'uuid';
import { templateSchema, type FormField, type FormTemplate, type TemplateInput } from '@jobcard/domain';
import type { FormRules } from '../../forms/readForm';

/** A field in the builder, where the options are typed one to a line. */
export type TypedField = Omit<FormField, 'options'> & { options: string };

export interface TypedTemplate {
  name: string;
  fields: TypedField[];
}

export const blankField = (): TypedField => ({
  key: uuid().slice(0, 8),
  label: '',
  type: 'check',
  options: '',
  required: false,
});

export const typedTemplate = (template: FormTemplate | undefined): TypedTemplate => ({
  name: template?.name ?? '',
  fields: template?.fields.map((field) => ({ ...field, options: field.options?.join('\n') ?? '' })) ?? [
    blankField(),
  ],
});

export const TEMPLATE_RULES: FormRules<TemplateInput> = {
  schema: templateSchema,
  toInput: ({ name, fields }) => ({
    name,
    fields: (fields as TypedField[]).map((field) => ({
      ...field,
      options: field.options.split('\n').filter((line) => line.trim()),
    })),
  }),
};
