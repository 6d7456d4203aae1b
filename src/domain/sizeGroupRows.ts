import { z } from 'zod';

import type { SizeClass, SizeGroup, Species } from '@/types/api';

import { headSchema, MAX_QUANTITY, measurementSchema } from './fieldSchemas';
import { sumGroups } from './sizeClasses';

const rowSchema = z.object({
  sizeClassId: z.string(),
  name: z.string().optional(),
  englishName: z.string().optional(),
  species: z.string(),
  head: z.string(),
  weightKg: z.string(),
});

/** One size class in the inspection form, as typed. */
export type GroupRow = z.input<typeof rowSchema>;

const quantitiesSchema = z.object({ head: headSchema, weightKg: measurementSchema });

function isBlankRow({ head, weightKg }: GroupRow): boolean {
  return [head, weightKg].every((text) => /^0?$/.test(text.trim()));
}

/** Returns the groups of the rows that are filled in correctly. */
export function parseGroups(rows: readonly GroupRow[]): SizeGroup[] {
  return rows.flatMap(({ sizeClassId, name, englishName, ...typed }) => {
    const quantities = quantitiesSchema.safeParse(typed).data;
    return quantities ? [{ sizeClassId, name, englishName, ...quantities }] : [];
  });
}

/** A blank row is a class without animals. An error of the whole list is shown at its first field. */
export const groupRowsSchema = z
  .array(rowSchema)
  .superRefine((rows, context) => {
    const addError = (message: string, ...path: PropertyKey[]): void =>
      context.addIssue({ code: 'custom', message, path });
    rows.forEach((row, index) => {
      const issues = isBlankRow(row) ? [] : quantitiesSchema.safeParse(row).error?.issues;
      issues?.forEach(({ message, path }) => addError(message, index, ...path));
    });
    if (rows.every(isBlankRow)) addError('groupRequired', 0, 'head');
    const { head, weightKg } = sumGroups(parseGroups(rows));
    if (Math.max(head, weightKg) > MAX_QUANTITY) addError('totalTooLarge', 0, 'head');
  })
  .transform(parseGroups);

/** Returns a row for each class of species, and for each of groups whose class has been retired. */
export function buildGroupRows(
  sizeClasses: readonly SizeClass[],
  species: Species,
  groups: readonly SizeGroup[] = [],
): GroupRow[] {
  const rowsByClassId = new Map<string, GroupRow>();
  for (const { id, name, englishName } of sizeClasses.filter((sizeClass) => sizeClass.species === species)) {
    rowsByClassId.set(id, { sizeClassId: id, name, englishName, species, head: '', weightKg: '' });
  }
  for (const group of groups) {
    rowsByClassId.set(group.sizeClassId, {
      ...group,
      species,
      head: String(group.head),
      weightKg: String(group.weightKg),
    });
  }
  return [...rowsByClassId.values()];
}
