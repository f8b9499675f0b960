import { AppText } from '../common/AppText';
import { layoutStyles, Row, Stack } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';

interface TransferProgressProps {
  name: string;
  progressText: string;
  fraction: number;
}

export function TransferProgress({ name, progressText, fraction }: TransferProgressProps) {
  return (
    <Stack gap="xs">
      <Row>
        <AppText variant="detail" weight="semibold" numberOfLines={1} style={layoutStyles.fill}>
          {name}
        </AppText>
        <AppText variant="detail" color="muted">
          {progressText}
        </AppText>
      </Row>
      <ProgressBar label={name} fraction={fraction} />
    </Stack>
  );
}
