import { View } from 'react-native';
import { Avatar } from '../Avatar';
import { CheckRow } from '../CheckRow';
import { Sheet } from './Sheet';

/** A sheet that selects one of `options`, each `{value, label, detail, icon}`, and closes. */
export function OptionSheet({ options, value, onSelect, onClose, ...props }) {
  function selectOption(option) {
    onClose();
    onSelect(option.value);
  }

  return (
    <Sheet onClose={onClose} {...props}>
      <View role="radiogroup">
        {options.map(option => (
          <CheckRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            detail={option.detail}
            leading={option.icon && <Avatar icon={option.icon} />}
            isChecked={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
