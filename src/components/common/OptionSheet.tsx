import { CheckRow } from './CheckRow';
import { RowList } from './ListRow';
import type { Option, OptionValue } from './options';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value extends OptionValue> {
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  selected?: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Picks one option and closes. */
export function OptionSheet<Value extends OptionValue>({
  options,
  selected,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <RowList>
        {options.map(({ value, label, description }) => (
          <CheckRow
            key={String(value)}
            role="radio"
            label={label}
            description={description}
            isChecked={value === selected}
            onChange={() => {
              sheetProps.onClose();
              onSelect(value);
            }}
          />
        ))}
      </RowList>
    </Sheet>
  );
}
