import type { FieldDefinition } from '@/api/types';

export interface FieldSection {
  title: string | undefined;
  fields: FieldDefinition[];
}

/** A field without `section` continues the section before it. */
export function groupIntoSections(fields: FieldDefinition[]): FieldSection[] {
  const sections: FieldSection[] = [];
  for (const field of fields) {
    const current = sections.at(-1);
    if (current && (!field.section || field.section === current.title)) current.fields.push(field);
    else sections.push({ title: field.section ?? undefined, fields: [field] });
  }
  return sections;
}
