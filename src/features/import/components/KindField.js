import { useState } from 'react';
import { SelectField } from '../../../components/form/SelectField';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { formatCount, joinDetails } from '../../../utils/text';
import { FILE_KINDS } from '../fileKinds';

const KIND_OPTIONS = Object.entries(FILE_KINDS).map(([value, { label, description, icon }]) => ({
  value,
  label,
  detail: description,
  icon,
}));

export function KindField({ kind, rowCount, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SelectField
        label="These rows are"
        icon={FILE_KINDS[kind].icon}
        text={joinDetails(FILE_KINDS[kind].label, formatCount(rowCount, 'row'))}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title="What are these rows?"
        options={KIND_OPTIONS}
        value={kind}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
