import { useState, type ReactElement } from 'react';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  /** Called only for an option other than the current one. */
  onChange: (value: Value) => void;
}

/** A row that shows the current choice and opens a sheet of the options. */
export function ChoiceRow<Value>({
  icon,
  title,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        isCompact
        icon={icon}
        title={title}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <ChoiceSheet
        isVisible={isSheetVisible}
        title={title}
        options={options}
        value={value}
        onSelect={selectedValue => {
          if (selectedValue !== value) onChange(selectedValue);
        }}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
