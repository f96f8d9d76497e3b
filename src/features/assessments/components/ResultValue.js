import { AppText } from '../../../components/AppText';
import { formatValue } from '../../../utils/numberFormatting';
import { getValueSuffix } from '../formatResult';

/** A large value followed by its small unit. */
export function ResultValue({ value, type, decimalCount, variant = 'heading', ...props }) {
  const valueText = formatValue(value, type, decimalCount);
  const suffix = getValueSuffix(type, valueText);
  return (
    <AppText variant={variant} align="right" {...props}>
      {valueText}
      {suffix !== '' && (
        <AppText variant="detail" color="textSecondary">
          {` ${suffix}`}
        </AppText>
      )}
    </AppText>
  );
}
