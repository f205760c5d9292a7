import {LoaderKitView} from 'react-native-loader-kit';
import type {SpinnerProps} from '../devices';

const PhoneSpinner = ({color, size}: SpinnerProps) => (
  <LoaderKitView
    name="BallSpinFadeLoader"
    color={color}
    style={{width: size, height: size}}
  />
);

export default PhoneSpinner;
