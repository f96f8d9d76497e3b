import { AppText } from '../../../components/AppText';
import { formatValue } from '../../../utils/numberFormatting';
import { getValueSuffix } from '../formatResult';

/** A large value followed by its small unit. */
export function ResultValue({ value, type, variant = 'heading', ...props }) {
  const suffix = getValueSuffix(type);
  return (
    <AppText variant={variant} align="right" {...props}>
      {formatValue(value, type)}
      {suffix !== '' && (
        <AppText variant="detail" color="textSecondary">
          {` ${suffix}`}
        </AppText>
      )}
    </AppText>
  );
}
