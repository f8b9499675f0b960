import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles, Row } from './Layout';

interface PagerRowProps {
  title: string;
  unit: 'day' | 'month';
  onStep: (step: 1 | -1) => void;
}

/** A title between previous and next buttons. */
export function PagerRow({ title, unit, onStep }: PagerRowProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label={t(`common.previous.${unit}`)}
        color="primary"
        onPress={() => onStep(-1)}
      />
      <AppText variant="strong" align="center" style={layoutStyles.fill}>
        {title}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={t(`common.next.${unit}`)}
        color="primary"
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
