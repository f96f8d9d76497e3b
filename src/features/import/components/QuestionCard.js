import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CheckRow } from '../../../components/CheckRow';
import { SelectField } from '../../../components/form/SelectField';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { formatFullDate, getLatestAllowedDate, getToday } from '../../../utils/dates';
import { OptionField } from './OptionField';

const MAX_INLINE_OPTION_COUNT = 6;

function DateQuestion({ text, answer, onAnswer }) {
  const { clock, DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(isoDate) {
    setIsPickerOpen(false);
    onAnswer(isoDate);
  }

  return (
    <>
      <SelectField
        label={text}
        icon="calendar-blank-outline"
        text={answer && formatFullDate(answer)}
        placeholder="Choose a date"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          value={answer ?? getToday(clock)}
          maximumDate={getLatestAllowedDate(clock)}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** Shows a `question` of createQuestionnaire. */
export function QuestionCard({ question: { text, options, answer }, onAnswer }) {
  if (!options) {
    return <DateQuestion {...{ text, answer, onAnswer }} />;
  }
  if (options.length > MAX_INLINE_OPTION_COUNT) {
    return <OptionField label={text} options={options} value={answer} onSelect={onAnswer} />;
  }
  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong">{text}</AppText>
      <View role="radiogroup" aria-label={text}>
        {options.map(({ value, title, detail }) => (
          <CheckRow
            key={value}
            role="radio"
            title={title}
            detail={detail}
            isChecked={value === answer}
            onPress={() => onAnswer(value)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingBottom: spacing.xs } });
