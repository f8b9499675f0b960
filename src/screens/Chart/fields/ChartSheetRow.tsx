import { type ReactNode, useState } from 'react';

import { ChartValueRow } from './ChartValueRow';

interface ChartSheetRowProps {
  title: string;
  value: string | null;
  placeholder?: string;
  renderSheet: (closeSheet: () => void) => ReactNode;
}

/** A `ChartValueRow` with a sheet of its own. */
export function ChartSheetRow({ renderSheet, ...rowProps }: ChartSheetRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ChartValueRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
