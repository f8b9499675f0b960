import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Detail } from '../../domain/types';

import { AppText } from './AppText';
import { Card } from './Card';
import { DetailRow } from './DetailRow';

interface DetailCardProps {
  title?: string;
  details: Detail[];
  isOutlined?: boolean;
  children?: ReactNode;
}

export function DetailCard({ details, children, ...cardProps }: DetailCardProps) {
  const { t } = useTranslation();
  return (
    <Card gap="sm" {...cardProps}>
      {details.map(detail => (
        <DetailRow key={detail.label} {...detail} />
      ))}
      {details.every(({ value }) => !value) && (
        <AppText color="muted">{t('patients.noneRecorded')}</AppText>
      )}
      {children}
    </Card>
  );
}
