import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { CREATE, IGNORE } from '../planning/choices';
import { ListSheet } from './ListSheet';
import { OptionListSheet } from './OptionField';

const TARGET_COLORS = { [CREATE]: 'accentText', [IGNORE]: 'textSecondary' };

function MatchRow({ match: { name, detail, target, targetName }, onPress }) {
  const text = target === null ? 'Choose' : targetName;
  return (
    <ListRow
      label={`${name}: ${text}`}
      title={name}
      detail={detail}
      onPress={onPress}
      trailing={
        <View style={styles.target}>
          <AppText
            variant="labelStrong"
            color={target === null ? 'warning' : TARGET_COLORS[target]}
            align="right"
            numberOfLines={2}
            style={styles.targetText}
          >
            {text}
          </AppText>
          <Icon name="chevron-down" size={20} color="textSecondary" />
        </View>
      }
    />
  );
}

/**
 * Shows what each of `matches`, `{key, name, detail, target, targetName}`, is imported as, and lets
 * the user change it. `listOptions(match)` returns `{value, title, detail}` for each target.
 */
export function MatchSheet({ matches, listOptions, onSelect, onDone, onClose, ...sheetProps }) {
  const [openMatch, setOpenMatch] = useState(null);

  function finishMatching() {
    onDone?.();
    onClose();
  }

  return (
    <ListSheet
      {...sheetProps}
      items={matches}
      renderItem={match => <MatchRow match={match} onPress={() => setOpenMatch(match)} />}
      onClose={onClose}
      footer={<Button title="Done" onPress={finishMatching} />}
    >
      {openMatch && (
        <OptionListSheet
          title={`Import “${openMatch.name}” as`}
          subtitle={openMatch.detail}
          options={listOptions(openMatch)}
          value={openMatch.target}
          onSelect={target => onSelect(openMatch.key, target)}
          onClose={() => setOpenMatch(null)}
        />
      )}
    </ListSheet>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', flexDirection: 'row', gap: 2, maxWidth: '46%' },
  targetText: { flexShrink: 1 },
});
