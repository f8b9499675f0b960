import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, shadows } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { layoutStyles, Row, Stack, type StackProps } from './Layout';

interface CardProps extends StackProps {
  title?: string;
  /** Shown at the right of the title. */
  accessory?: ReactNode;
  /** For a card on a white surface, such as a sheet. */
  isOutlined?: boolean;
  /** For a card that holds only a `RowList`, whose rows have their own vertical padding. */
  isList?: boolean;
}

export function Card({
  title,
  accessory,
  isOutlined,
  isList,
  style,
  children,
  ...stackProps
}: CardProps) {
  return (
    <Stack
      gap="md"
      style={[
        styles.card,
        isOutlined ? styles.outlined : styles.raised,
        isList && styles.list,
        style,
      ]}
      {...stackProps}
    >
      {title !== undefined && (
        <Row>
          <AppText role="heading" variant="strong" style={layoutStyles.fill}>
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
  raised: { boxShadow: shadows.card },
  outlined: { borderWidth: 1, borderColor: colors.border },
  list: { paddingVertical: 2 },
});
