import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { CheckRow } from '../../../components/CheckRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { SectionHeading } from '../../../components/SectionHeading';
import { groupBy, toggleItem } from '../../../utils/collections';
import { describeAward } from '../listAwards';

export function AwardsSheet({ awards, selectedKeys, onChange, onClose }) {
  return (
    <Sheet
      title="Awards"
      subtitle={`${selectedKeys.length} of ${awards.length} on the image`}
      footer={<Button title="Done" onPress={onClose} />}
      onClose={onClose}
    >
      {[...groupBy(awards, award => award.group)].map(([group, groupAwards]) => (
        <View key={group}>
          <SectionHeading title={group} />
          {groupAwards.map(award => (
            <CheckRow
              key={award.key}
              label={`${group}: ${award.name}, ${describeAward(award)}`}
              title={award.name}
              detail={describeAward(award)}
              isChecked={selectedKeys.includes(award.key)}
              onPress={() => onChange(toggleItem(selectedKeys, award.key))}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}
