import type { ReactNode } from 'react';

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
  /** Shown above the options, such as a search field. */
  children?: ReactNode;
}

/** Picks one option and closes. */
export function OptionSheet<Value extends OptionValue>({
  options,
  selected,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      {children}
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
