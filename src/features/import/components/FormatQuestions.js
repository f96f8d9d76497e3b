import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CheckRow } from '../../../components/CheckRow';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { describeDateQuestion, describeDecimalQuestion } from '../planning/planSummary';
import { DAY_FIRST, MONTH_FIRST, parseDateCell } from '../reading/dateCells';
import { normalizeNumberCell } from '../reading/numberCells';

function QuestionCard({ question, options, value, onChange }) {
  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong">{question}</AppText>
      <View role="radiogroup" aria-label={question}>
        {options.map(option => (
          <CheckRow
            key={option.value}
            role="radio"
            title={option.title}
            detail={option.detail}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Card>
  );
}

function listDateOptions(example, now) {
  return [
    [DAY_FIRST, 'Day first'],
    [MONTH_FIRST, 'Month first'],
  ].map(([dateOrder, detail]) => {
    const { value, error } = parseDateCell(example, { dateOrder, now });
    return { value: dateOrder, title: error ?? formatDate(value), detail };
  });
}

function listDecimalOptions(example) {
  return ['.', ','].map(separator => ({
    value: separator,
    title: String(Number(normalizeNumberCell(example, separator))),
    detail: example.includes(separator) ? 'A decimal number' : 'In the thousands',
  }));
}

/** Asks about each format that the file leaves open, showing both readings of one of its cells. */
export function FormatQuestions({ plan, choices, onChangeChoices }) {
  const { clock } = useServices();
  const { dateOrder, decimalSeparator } = plan;
  return (
    <>
      {dateOrder.example !== null && (
        <QuestionCard
          question={describeDateQuestion(dateOrder.example)}
          options={listDateOptions(dateOrder.example, clock.getCurrentTime())}
          value={choices.dateOrder}
          onChange={value => onChangeChoices({ ...choices, dateOrder: value })}
        />
      )}
      {decimalSeparator.example !== null && (
        <QuestionCard
          question={describeDecimalQuestion(decimalSeparator.example)}
          options={listDecimalOptions(decimalSeparator.example)}
          value={choices.decimalSeparator}
          onChange={value => onChangeChoices({ ...choices, decimalSeparator: value })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingBottom: spacing.xs } });
