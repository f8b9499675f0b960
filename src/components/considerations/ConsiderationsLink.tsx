import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';

import { formatIntakeSummary, listAlerts } from '../../domain/considerations';
import type { ScheduledCase } from '../../domain/types';
import { useConsiderations } from '../../hooks/useConsiderations';
import { useLocalIntake } from '../../hooks/useIntake';
import { colors } from '../../styles/colors';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Row, Stack } from '../common/Layout';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';

import { AlertLine } from './AlertLine';
import { STATUS_TONES } from './appearance';

interface ConsiderationsLinkProps {
  scheduledCase: ScheduledCase;
  isOutlined?: boolean;
}

/** A compact card with the status and any alerts, which opens the considerations. */
export function ConsiderationsLink({ scheduledCase, isOutlined }: ConsiderationsLinkProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: considerations, isError } = useConsiderations(scheduledCase);
  const hasUnsyncedIntake = !!useLocalIntake(scheduledCase.patientId)?.submission;

  return (
    <Touchable onPress={() => navigation.navigate('Considerations', { scheduledCase })}>
      <Card gap="sm" isOutlined={isOutlined}>
        <Row gap="md">
          <IconTile icon={ClipboardList} />
          <Stack fill gap="xs" align="flex-start">
            <AppText variant="strong">{t('considerations.title')}</AppText>
            {considerations ? (
              <Row wrap>
                <Pill
                  label={t(`considerations.status.${considerations.status}`)}
                  tone={STATUS_TONES[considerations.status]}
                />
                <AppText variant="caption" color={hasUnsyncedIntake ? 'warning' : 'muted'}>
                  {hasUnsyncedIntake
                    ? t('considerations.unsyncedIntake.title')
                    : formatIntakeSummary(considerations)}
                </AppText>
              </Row>
            ) : (
              <Pill label={t(isError ? 'common.loadFailed' : 'common.loading')} />
            )}
          </Stack>
          <ChevronRight size={18} color={colors.muted} />
        </Row>
        {considerations &&
          listAlerts(considerations).map(text => <AlertLine key={text} text={text} />)}
      </Card>
    </Touchable>
  );
}
