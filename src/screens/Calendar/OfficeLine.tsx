import Building from 'lucide-react-native/icons/building-2';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { Row, Stack } from '../../components/common/Layout';
import { Pill } from '../../components/common/Pill';
import type { OfficeDay } from '../../domain/types';

export function OfficeLine({ office }: { office: OfficeDay }) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <IconTile icon={Building} tone="onMint" />
      <Stack fill>
        <AppText role="heading" variant="strong">
          {office.name}
        </AppText>
        <Row wrap>
          <AppText variant="detail" color="muted">
            {t('calendar.patientCount', { count: office.patientCount })}
          </AppText>
          {office.designations.map(designation => (
            <Pill
              key={designation}
              tone="designation"
              label={t(`calendar.designations.${designation}`)}
            />
          ))}
        </Row>
      </Stack>
    </Row>
  );
}
