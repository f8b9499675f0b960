import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Row } from '../../../components/common/Layout';
import type { Option, OptionValue } from '../../../components/common/options';
import { inputStyles } from '../../../components/common/TextField';
import { Touchable } from '../../../components/common/Touchable';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/metrics';

const MAX_SINGLE_ROW_COUNT = 3;

interface AnswerButtonsProps<Value extends OptionValue> {
  label: string;
  options: Option<Value>[];
  selected: Value | null;
  onSelect: (value: Value) => void;
}

/** A single choice in the kiosk's large type. A longer list of options has two columns. */
export function AnswerButtons<Value extends OptionValue>(props: AnswerButtonsProps<Value>) {
  const { label, options, selected, onSelect } = props;
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" wrap>
      {options.map(option => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === selected}
          onPress={() => onSelect(option.value)}
          style={[
            inputStyles.box,
            styles.button,
            options.length > MAX_SINGLE_ROW_COUNT && styles.halfWidth,
            option.value === selected && styles.selected,
          ]}
        >
          <AppText
            variant="strong"
            align="center"
            color={option.value === selected ? 'inverse' : 'text'}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: 60,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halfWidth: { flexBasis: '45%' },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
