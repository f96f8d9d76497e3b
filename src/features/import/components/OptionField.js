import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { CheckRow } from '../../../components/CheckRow';
import { SelectField } from '../../../components/form/SelectField';
import { ListSheet } from './ListSheet';

/** A sheet that selects one of `options`, each `{value, title, detail?, icon?}`, and closes. */
export function OptionListSheet({ options, value, onSelect, onClose, ...sheetProps }) {
  function selectOption(option) {
    onClose();
    onSelect(option.value);
  }

  return (
    <ListSheet
      {...sheetProps}
      items={options.map(option => ({ ...option, key: option.value, name: option.title }))}
      renderItem={option => (
        <CheckRow
          role="radio"
          title={option.title}
          detail={option.detail}
          leading={option.icon && <Avatar icon={option.icon} />}
          isChecked={option.value === value}
          onPress={() => selectOption(option)}
        />
      )}
      onClose={onClose}
    />
  );
}

/** A field that opens an OptionListSheet. `renderFooter` receives a function that closes it. */
export function OptionField({
  label,
  title = label,
  text,
  options,
  value,
  onSelect,
  renderFooter,
}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <SelectField
        label={label}
        icon={selectedOption?.icon}
        text={text ?? selectedOption?.title}
        placeholder="Choose"
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionListSheet
        {...{ title, options, value, onSelect }}
        isVisible={isSheetVisible}
        onClose={closeSheet}
        footer={renderFooter?.(closeSheet)}
      />
    </>
  );
}
