/**
 * Returns the fields of `values` whose JSON differs from `initialValues`. Saving only those keeps
 * what someone else changed in the other fields meanwhile.
 */
export function getChangedFields<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name in values) {
    if (JSON.stringify(values[name]) !== JSON.stringify(initialValues[name])) {
      changes[name] = values[name];
    }
  }
  return changes;
}

export function hasChanges<Values extends object>(initialValues: Values, values: Values): boolean {
  return Object.keys(getChangedFields(initialValues, values)).length > 0;
}
