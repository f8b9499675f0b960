import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MenuButton } from './MenuButton';
import type { Option } from './options';
import { OptionSheet } from './OptionSheet';

const NO_FILTER = '';

interface FilterMenuProps {
  label: string;
  unfilteredLabel: string;
  icon: LucideIcon;
  options: Option<string>[];
  selectedId: string | undefined;
  onSelect: (id: string | undefined) => void;
}

/** Narrows a report to one record. Two of them fit in a row. */
export function FilterMenu({
  label,
  unfilteredLabel,
  icon,
  options,
  selectedId,
  onSelect,
}: FilterMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find(option => option.value === selectedId)?.label ?? unfilteredLabel;
  return (
    <>
      <View style={styles.button}>
        <MenuButton label={label} value={valueText} icon={icon} onPress={() => setIsOpen(true)} />
      </View>
      {isOpen && (
        <OptionSheet
          title={label}
          options={[{ value: NO_FILTER, label: unfilteredLabel }, ...options]}
          selected={selectedId ?? NO_FILTER}
          onSelect={id => onSelect(id === NO_FILTER ? undefined : id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, maxWidth: '49%' },
});
