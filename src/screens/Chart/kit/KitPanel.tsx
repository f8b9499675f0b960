import MonitorDot from 'lucide-react-native/icons/monitor-dot';
import type { ReactNode } from 'react';

import { AppText } from '../../../components/common/AppText';
import { Button, type ButtonProps } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { Row, Stack } from '../../../components/common/Layout';
import { RowList } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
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

/** A button above a line that states its effect. */
export function CaptionedButton({ caption, ...buttonProps }: ButtonProps & { caption: string }) {
  return (
    <Stack gap="xs">
      <Button {...buttonProps} />
      <AppText variant="caption" color="muted" align="center">
        {caption}
      </AppText>
    </Stack>
  );
}

/** A titled card of rows. It renders nothing without rows. */
export function KitSection({ title, children }: { title: string; children: ReactNode[] }) {
  return (
    children.length > 0 && (
      <Section title={title}>
        <Card isOutlined isList>
          <RowList>{children}</RowList>
        </Card>
      </Section>
    )
  );
}
