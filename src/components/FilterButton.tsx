import {useState} from 'react';
import Button from './Button';
import Dialog from './Dialog';
import type {IconName} from './Icon';
import Choices from './Choices';

interface Props<Value> {
  label: string;
  icon: IconName;
  /** The label of the option that clears the filter. */
  unsetLabel: string;
  options: {value: Value; label: string}[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** Shows the selected option, and opens a dialog to change it. */
const FilterButton = <Value extends string>({
  label,
  icon,
  unsetLabel,
  options,
  value,
  onChange,
}: Props<Value>) => {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <Button
        kind={selectedOption ? 'primary' : 'secondary'}
        icon={icon}
        label={selectedOption?.label ?? unsetLabel}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog title={label} onClose={() => setIsDialogOpen(false)}>
          <Choices
            label={label}
            options={[{value: undefined, label: unsetLabel}, ...options]}
            value={value}
            onChange={selectedValue => {
              onChange(selectedValue);
              setIsDialogOpen(false);
            }}
          />
        </Dialog>
      )}
    </>
  );
};

export default FilterButton;
