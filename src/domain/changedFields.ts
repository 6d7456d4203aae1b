/** Returns the fields of values that differ from current. */
export function pickChangedFields<Values extends object>(
  current: { [Field in keyof Values]?: unknown },
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(([field, value]) => current[field as keyof Values] !== value);
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

export function hasFields(values: object): boolean {
  return Object.keys(values).length > 0;
}
