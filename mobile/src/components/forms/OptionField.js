import { useState } from 'react';

import { SelectField } from './SelectField';
import { OptionPicker } from '../overlays/OptionPicker';

/** A `SelectField` that opens an `OptionPicker`. `valueLabel` replaces the option's label. */
export function OptionField({
  label,
  options,
  value,
  valueLabel,
  onChange,
  searchable = false,
  ...fieldProps
}) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <SelectField
        label={label}
        value={valueLabel ?? selectedOption?.label}
        icon={selectedOption?.icon}
        iconColor={selectedOption?.iconColor}
        onPress={() => setIsPickerVisible(true)}
        {...fieldProps}
      />
      <OptionPicker
        visible={isPickerVisible}
        title={label}
        options={options}
        searchable={searchable}
        value={value}
        onChange={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
