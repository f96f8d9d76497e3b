import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CheckRow } from '../../../components/CheckRow';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { CREATE, IGNORE } from '../planning/choices';
import { ListSheet } from './ListSheet';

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
 * the user change it. `listOptions(match)` returns `{key, name, detail}`, where `key` is a target.
 */
export function MatchSheet({ matches, listOptions, onSelect, onClose, ...sheetProps }) {
  const [openMatch, setOpenMatch] = useState(null);

  function selectTarget(target) {
    setOpenMatch(null);
    onSelect(openMatch.key, target);
  }

  return (
    <ListSheet
      {...sheetProps}
      items={matches}
      renderItem={match => <MatchRow match={match} onPress={() => setOpenMatch(match)} />}
      onClose={onClose}
      footer={<Button title="Done" onPress={onClose} />}
    >
      {openMatch && (
        <ListSheet
          title={`Import “${openMatch.name}” as`}
          subtitle={openMatch.detail}
          items={listOptions(openMatch)}
          renderItem={option => (
            <CheckRow
              role="radio"
              title={option.name}
              detail={option.detail}
              isChecked={option.key === openMatch.target}
              onPress={() => selectTarget(option.key)}
            />
          )}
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
