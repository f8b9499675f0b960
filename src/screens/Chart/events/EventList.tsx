import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Stack } from '../../../components/common/Layout';
import { RowList } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { Touchable } from '../../../components/common/Touchable';
import { describeEventDetails } from '../../../domain/chart/eventText';
import { formatShortTime } from '../../../domain/time';
import { sizes, spacing } from '../../../styles/metrics';
import { useChartContext } from '../chartContext';

import { EventNumber } from './EventNumber';

export function EventList({ title }: { title: string }) {
  const { t } = useTranslation();
  const { chart, timezone, isReadOnly, openSheet } = useChartContext();

  if (chart.events.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Card isOutlined isList>
        <RowList>
          {chart.events.map((event, index) => {
            const details = describeEventDetails(event);
            return (
              <Touchable
                key={event.id}
                disabled={isReadOnly}
                onPress={() => openSheet({ name: 'event', eventId: event.id })}
                style={styles.row}
              >
                <EventNumber text={String(index + 1)} />
                <Stack fill>
                  <AppText variant="detail" weight="semibold">
                    {t(`events.kinds.${event.kind}`)}
                  </AppText>
                  {details !== '' && (
                    <AppText variant="caption" color="muted">
                      {details}
                    </AppText>
                  )}
                </Stack>
                <AppText variant="detail" color="muted">
                  {formatShortTime(event.occurredAt, timezone)}
                </AppText>
              </Touchable>
            );
          })}
        </RowList>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
