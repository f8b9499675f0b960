export type OptionValue = string | number | boolean;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
}

export function buildOptions<Value extends OptionValue>(
  values: readonly Value[],
  getLabel: (value: Value) => string = String,
): Option<Value>[] {
  return values.map(value => ({ value, label: getLabel(value) }));
}
