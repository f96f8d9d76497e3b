import { View } from 'react-native';
import { StatStrip } from '../../../components/StatStrip';
import { createStyleHook, radii, spacing } from '../../../theme';
import { formatPercent } from '../../../utils/numberFormatting';
import { formatRecord } from '../../games/gameRecord';

export function RecordStrip({ record }) {
  const items = [
    { label: 'Won–lost–drawn', value: formatRecord(record), color: 'accentText' },
    { label: 'Win rate', value: formatPercent(record.winRate) },
    { label: 'Played', value: record.gameCount },
  ];
  return (
    <View style={useStyles().strip}>
      <StatStrip items={items} valueVariant="subheading" />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  strip: { backgroundColor: colors.muted, borderRadius: radii.md, paddingVertical: spacing.sm },
}));
