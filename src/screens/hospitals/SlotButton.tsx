import type {Slot} from '../../../domain/hospitals/schemas';
import Button, {type ButtonProps} from '../../components/Button';
import {useVisitFormatter} from './useVisitFormatter';

/** A button whose accessibility label names `slot`, since every row has the same visible label. */
const SlotButton = ({slot, ...button}: ButtonProps & {slot: Slot}) => {
  const formatter = useVisitFormatter();
  const time = formatter.formatTime(slot);
  const fee = formatter.formatFee(slot.feeFen);
  return (
    <Button
      {...button}
      accessibilityLabel={`${button.label} ${slot.doctor}, ${time}, ${fee}`}
    />
  );
};

export default SlotButton;
