import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { Divider, Row, Stack } from './Layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Text at the right. */
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  onPress,
}: ListRowProps) {
  const content = (
    <Row gap="md" style={styles.row}>
      {leading}
      <Stack fill>
        <AppText weight="semibold" color={titleColor}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="detail" color="muted">
            {subtitle}
          </AppText>
        )}
      </Stack>
      {!!value && (
        <AppText
          variant="strong"
          color={onPress ? 'primary' : 'text'}
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <ChevronRight size={18} color={colors.muted} />)}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

/** Separates its children with dividers. */
export function RowList({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Stack>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button + spacing.xs, paddingVertical: spacing.sm },
  value: { maxWidth: '55%' },
});
