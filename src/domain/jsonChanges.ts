import { getChangedFields } from './changes';

/** Like `getChangedFields`, but arrays and objects with equal JSON count as unchanged. */
export function pickChanges<Fields extends object>(before: Fields, after: Fields): Partial<Fields> {
  const changes = getChangedFields(before, after);
  for (const name in after) {
    if (JSON.stringify(before[name]) === JSON.stringify(after[name])) {
      delete changes[name];
    }
  }
  return changes;
}

export function hasChanges<Fields extends object>(before: Fields, after: Fields): boolean {
  return Object.keys(pickChanges(before, after)).length > 0;
}
