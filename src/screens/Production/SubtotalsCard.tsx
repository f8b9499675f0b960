import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { layoutStyles, Row, Stack } from '../../components/common/Layout';
import { buildOptions } from '../../components/common/options';
import { ProgressBar } from '../../components/common/ProgressBar';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { MissingRatePill } from '../../components/rates/MissingRatePill';
import { formatMoney } from '../../domain/money';
import {
  listSubtotals,
  type ProductionWorksheet,
  SUBTOTAL_GROUPINGS,
  type SubtotalGrouping,
} from '../../domain/production';
import type { ColorName } from '../../styles/colors';

const BAR_COLORS: ColorName[] = ['brand', 'info', 'attention', 'success', 'muted'];

export function SubtotalsCard({ worksheet }: { worksheet: ProductionWorksheet }) {
  const { t } = useTranslation();
  const [grouping, setGrouping] = useState<SubtotalGrouping>('payer');
  const totalCents = worksheet.total.amountCents;

  return (
    <Card
      title={t('production.subtotals.title')}
      accessory={
        <SegmentedControl
          label={t('production.subtotals.grouping')}
          options={buildOptions(SUBTOTAL_GROUPINGS, value => t(`production.subtotals.${value}`))}
          value={grouping}
          onChange={setGrouping}
          isCompact
        />
      }
    >
      {listSubtotals(worksheet, grouping).map(
        ({ id, label, amountCents, missingRateCount }, index) => (
          <Stack key={id} gap="xs">
            <Row>
              <AppText variant="detail" style={layoutStyles.fill}>
                {label}
              </AppText>
              {missingRateCount > 0 && <MissingRatePill />}
              {amountCents !== null && (
                <AppText variant="label">{formatMoney(amountCents)}</AppText>
              )}
            </Row>
            <ProgressBar
              label={label}
              fraction={amountCents && totalCents ? amountCents / totalCents : 0}
              color={BAR_COLORS[index % BAR_COLORS.length]}
            />
          </Stack>
        ),
      )}
    </Card>
  );
}
