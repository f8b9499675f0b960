import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { Divider, Row, Stack } from '../../../components/common/Layout';
import { buildOptions } from '../../../components/common/options';
import { Pill } from '../../../components/common/Pill';
import { getCaseDate } from '../../../domain/cases';
import { assessFasting, type IntakeType } from '../../../domain/chart/fasting';
import { getDayStart } from '../../../domain/dates';
import { HOUR_MS, MINUTE_MS, toMilliseconds } from '../../../domain/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useChartContext } from '../chartContext';
import { ChartTimeRow } from '../fields/ChartTimeRow';

const MEAL_TYPES = ['breastMilk', 'lightMeal', 'fattyMeal'] as const;

export function FastingCard() {
  const { t } = useTranslation();
  const { chart, isReadOnly, updateFields } = useChartContext();
  return (
    <Card title={t('preop.fasting.title')}>
      <FastingRow name="lastLiquidsAt" intakeType="clearLiquids" />
      <FastingRow name="lastSolidsAt" intakeType={chart.lastMealType} />
      <ChipGroup
        label={t('chart.fields.lastMealType')}
        options={buildOptions(MEAL_TYPES, type => t(`preop.fasting.meals.${type}`))}
        selected={chart.lastMealType}
        onSelect={lastMealType => updateFields({ lastMealType })}
        isDisabled={isReadOnly}
        isJustified
      />
    </Card>
  );
}

function FastingRow({
  name,
  intakeType,
}: {
  name: 'lastLiquidsAt' | 'lastSolidsAt';
  intakeType: IntakeType;
}) {
  const { t } = useTranslation();
  const { chart, scheduledCase, timezone } = useChartContext();
  const now = useCurrentTime(MINUTE_MS);
  const referenceTime = toMilliseconds(chart.anesStart ?? now);
  const lastIntakeAt = chart[name];
  const fasting =
    lastIntakeAt === null ? null : assessFasting(lastIntakeAt, intakeType, referenceTime);
  const previousEvening = getDayStart(getCaseDate(scheduledCase), timezone) - 4 * HOUR_MS;

  return (
    <Stack>
      <Divider />
      <ChartTimeRow
        name={name}
        getDefaultTime={() => previousEvening}
        describeTime={time =>
          t('preop.fasting.elapsed', assessFasting(time, intakeType, referenceTime))
        }
        findError={time =>
          time > referenceTime
            ? t(chart.anesStart ? 'preop.fasting.afterStart' : 'preop.fasting.inFuture')
            : null
        }
      />
      {fasting && (
        <Row>
          <Pill
            tone={fasting.isMet ? 'success' : 'danger'}
            icon={fasting.isMet ? Check : TriangleAlert}
            label={t(fasting.isMet ? 'preop.fasting.elapsed' : 'preop.fasting.tooShort', fasting)}
          />
        </Row>
      )}
    </Stack>
  );
}
