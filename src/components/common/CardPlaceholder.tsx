import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../network/apiError';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { layoutStyles, Row, Stack } from './Layout';

const LINE_WIDTHS = ['45%', '85%', '70%'] as const;

interface CardPlaceholderProps {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
}

/** The body of a card whose query has no data: a skeleton, or the error with Retry. */
export function CardPlaceholder({ query }: CardPlaceholderProps) {
  const { t } = useTranslation();
  if (!query.error) {
    return (
      <Stack role="progressbar" aria-label={t('common.loading')} gap="md">
        {LINE_WIDTHS.map(width => (
          <View key={width} style={[styles.line, { width }]} />
        ))}
      </Stack>
    );
  }
  return (
    <Row gap="md">
      <CloudOff size={20} color={colors.warning} />
      <AppText variant="detail" color="muted" style={layoutStyles.fill}>
        {getErrorMessage(query.error)}
      </AppText>
      <Button
        label={t('common.retry')}
        variant="tinted"
        isCompact
        isLoading={query.isFetching}
        onPress={query.refetch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { height: 12, borderRadius: radii.round, backgroundColor: colors.background },
});
