import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { formatMoney } from '../../domain/money';
import type { Tone } from '../../styles/colors';

export interface RowAppearance {
  icon: LucideIcon;
  tone: Tone;
  /** The amount never moved, and never will. */
  isVoid?: boolean;
}

interface HistoryRowProps extends RowAppearance {
  title: string;
  subtitle: string;
  amountCents: number;
  onPress: () => void;
}

export function HistoryRow({ icon, tone, isVoid, amountCents, ...rowProps }: HistoryRowProps) {
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <AppText variant="strong" color={isVoid ? 'muted' : 'text'} style={isVoid && styles.void}>
          {formatMoney(amountCents)}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  void: { textDecorationLine: 'line-through' },
});
