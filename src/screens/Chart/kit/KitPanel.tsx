import MonitorDot from 'lucide-react-native/icons/monitor-dot';
import type { ReactNode } from 'react';

import { IconTile } from '../../../components/common/IconTile';
import { Row, Stack } from '../../../components/common/Layout';
import { Sheet, SheetTitle } from '../../../components/common/Sheet';
import type { Tone } from '../../../styles/colors';
import { useChartContext } from '../chartContext';

interface KitPanelProps {
  title: string;
  tone?: Tone;
  footer?: ReactNode;
  children: ReactNode;
}

/** The sheet and header that the kit's panels share. */
export function KitPanel({ title, tone, footer, children }: KitPanelProps) {
  const { scheduledCase, closeSheet } = useChartContext();
  const header = (
    <Row gap="md">
      <IconTile icon={MonitorDot} tone={tone} size={48} isRound />
      <Stack fill>
        <SheetTitle title={title} subtitle={scheduledCase.office.name} />
      </Stack>
    </Row>
  );
  return (
    <Sheet title={title} header={header} footer={footer} onClose={closeSheet}>
      {children}
    </Sheet>
  );
}
