import type { ReactNode } from 'react';

import { AppText } from '../../components/common/AppText';
import { layoutStyles, Row, Stack } from '../../components/common/Layout';

interface HeadlineAmountProps {
  label: string;
  amount: string;
  accessory?: ReactNode;
  children?: ReactNode;
}

export function HeadlineAmount({ label, amount, accessory, children }: HeadlineAmountProps) {
  return (
    <Stack>
      <Row>
        <AppText role="heading" color="muted" style={layoutStyles.fill}>
          {label}
        </AppText>
        {accessory}
      </Row>
      <AppText variant="display" isDense>
        {amount}
      </AppText>
      {children}
    </Stack>
  );
}
