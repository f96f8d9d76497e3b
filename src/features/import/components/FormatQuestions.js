import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CheckRow } from '../../../components/CheckRow';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { FORMAT_QUESTIONS } from '../planning/planSummary';
import { DAY_FIRST, MONTH_FIRST, parseDateCell } from '../reading/dateCells';
import { normalizeNumberCell } from '../reading/numberCells';
import { BY_RESULT, OURS_FIRST, THEIRS_FIRST } from '../reading/scoreCells';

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

function listScoreOptions([first, second]) {
  return [
    { value: OURS_FIRST, title: 'Ours, in every row', detail: `Us ${first}, them ${second}` },
    { value: THEIRS_FIRST, title: 'Theirs, in every row', detail: `Us ${second}, them ${first}` },
    {
      value: BY_RESULT,
      title: 'The home team’s, or the winner’s',
      detail: 'Each row needs a W or an L',
    },
  ];
}

const OPTION_LISTERS = {
  dateOrder: listDateOptions,
  decimalSeparator: listDecimalOptions,
  scoreOrder: listScoreOptions,
};

/** Asks about each format that the file leaves open, showing the readings of one of its cells. */
export function FormatQuestions({ plan, choices, onChangeChoices }) {
  const { clock } = useServices();
  return Object.entries(plan.formats)
    .filter(([, { example }]) => example !== null)
    .map(([name, { example }]) => (
      <QuestionCard
        key={name}
        question={FORMAT_QUESTIONS[name](example)}
        options={OPTION_LISTERS[name](example, clock.getCurrentTime())}
        value={choices[name]}
        onChange={value => onChangeChoices({ ...choices, [name]: value })}
      />
    ));
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingBottom: spacing.xs } });
