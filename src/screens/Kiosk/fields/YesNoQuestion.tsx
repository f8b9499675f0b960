import { useTranslation } from 'react-i18next';

import { AnswerButtons } from './AnswerButtons';
import { Question, type QuestionProps } from './Question';

interface YesNoQuestionProps extends QuestionProps {
  value: boolean | null;
  onChange: (value: boolean) => void;
}

export function YesNoQuestion({ value, onChange, ...questionProps }: YesNoQuestionProps) {
  const { t } = useTranslation();
  const options = [
    { value: true, label: t('kiosk.yes') },
    { value: false, label: t('kiosk.no') },
  ];
  return (
    <Question {...questionProps}>
      <AnswerButtons
        label={questionProps.label}
        options={options}
        selected={value}
        onSelect={onChange}
      />
    </Question>
  );
}
