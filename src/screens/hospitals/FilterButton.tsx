import {useState} from 'react';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import type {IconName} from '../../components/Icon';
import Choices from '../../components/Choices';

interface Props {
  label: string;
  icon: IconName;
  /** The label of the option that clears the filter. */
  unsetLabel: string;
  options: {value: string; label: string}[];
  value: string | undefined;
  onChange(value: string | undefined): void;
}

/** Shows the selected option, and opens a dialog to change it. */
const FilterButton = ({
  label,
  icon,
  unsetLabel,
  options,
  value,
  onChange,
}: Props) => {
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
