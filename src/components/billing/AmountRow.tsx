import { AppText } from '../common/AppText';
import { Row, Stack } from '../common/Layout';

interface AmountRowProps {
  label: string;
  detail?: string;
  value: string;
  isTotal?: boolean;
}

export function AmountRow({ label, detail, value, isTotal }: AmountRowProps) {
  return (
    <Row gap="lg" align="flex-start">
      <Stack fill>
        <AppText variant={isTotal ? 'strong' : 'body'} color={isTotal ? 'text' : 'muted'}>
          {label}
        </AppText>
        {!!detail && (
          <AppText variant="detail" color="muted">
            {detail}
          </AppText>
        )}
      </Stack>
      <AppText weight={isTotal ? 'bold' : 'semibold'}>{value}</AppText>
    </Row>
  );
}
