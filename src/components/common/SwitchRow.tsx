import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, Switch, View } from 'react-native';

import { colors } from '../../styles/colors';

import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the control, because a switch alone is too small for a gloved finger. */
export function SwitchRow({ title, subtitle, icon, isOn, onChange, isDisabled }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        leading={icon && <IconTile icon={icon} />}
        title={title}
        subtitle={subtitle}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={isOn}
              focusable={false}
              thumbColor={colors.surface}
              trackColor={{ false: colors.borderStrong, true: colors.brand }}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
