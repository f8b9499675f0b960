import Building from 'lucide-react-native/icons/building-2';
import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { Row, Stack } from '../../components/common/Layout';
import { Pill } from '../../components/common/Pill';
import { Touchable } from '../../components/common/Touchable';
import type { LocalDate } from '../../domain/dates';
import type { OfficeDay } from '../../domain/types';
import { colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/metrics';

import { OfficeDaySheet } from './OfficeDaySheet';

export function OfficeLine({ office, date }: { office: OfficeDay; date: LocalDate }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)}>
        <Row gap="md" style={styles.line}>
          <IconTile icon={Building} tone="onMint" />
          <Stack fill>
            <AppText variant="strong">{office.name}</AppText>
            <Row wrap style={styles.details}>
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
          <FileDown size={22} color={colors.primary} />
        </Row>
      </Touchable>
      {isSheetOpen && (
        <OfficeDaySheet office={office} date={date} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: sizes.touchTarget },
  details: { rowGap: spacing.xs },
});
