import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { FieldError } from '../../../components/common/Field';
import { layoutStyles, Row, Stack } from '../../../components/common/Layout';
import { VITAL_KINDS } from '../../../domain/chart/cells';
import type { VitalKind } from '../../../domain/chart/types';
import {
  findVitalError,
  TEMPLATE_VITAL_FIELDS,
  type VitalTexts,
} from '../../../domain/practice/templateForm';
import { fontScaleLimits } from '../../../styles/typography';
import { NumberField } from '../NumberField';

export function VitalsCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('templates.vitals')}>
      <AppText variant="detail" color="muted">
        {t('templates.vitalsHint')}
      </AppText>
      <Stack gap="sm">
        <Row aria-hidden gap="xs">
          <Stack style={styles.nameColumn} />
          {TEMPLATE_VITAL_FIELDS.map(field => (
            <AppText
              key={field}
              variant="label"
              color="muted"
              align="center"
              isDense
              style={layoutStyles.fill}
            >
              {t(`templates.columns.${field}`)}
            </AppText>
          ))}
        </Row>
        {VITAL_KINDS.map(kind => (
          <VitalRow key={kind} kind={kind} />
        ))}
      </Stack>
    </Card>
  );
}

function VitalRow({ kind }: { kind: VitalKind }) {
  const { t } = useTranslation();
  const [{ value }, { touched }] = useField<VitalTexts>(kind);
  const error = touched ? findVitalError(kind, value) : null;
  const name = t(`vitals.names.${kind}`);

  return (
    <Stack gap="xs">
      <Row gap="xs">
        <Stack style={styles.nameColumn}>
          <AppText variant="label" color={error ? 'danger' : 'text'} isDense>
            {name}
          </AppText>
          <AppText variant="caption" color="muted" isDense>
            {t(`vitals.units.${kind}`)}
          </AppText>
        </Stack>
        {TEMPLATE_VITAL_FIELDS.map(field => (
          <Stack key={field} fill>
            <NumberField
              name={`${kind}.${field}`}
              label={t(`templates.fieldLabels.${field}`, { name })}
              isLabelHidden
              isInvalid={error?.fields.includes(field)}
              maxFontSizeMultiplier={fontScaleLimits.dense}
              style={styles.input}
            />
          </Stack>
        ))}
      </Row>
      {error && <FieldError message={error.message} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  nameColumn: { flex: 1.4 },
  input: { textAlign: 'center' },
});
