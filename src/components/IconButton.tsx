import {StyleSheet} from 'react-native';
import type {ColorName, Theme} from '../styles/theme';
import {useStyles} from '../styles/ThemeProvider';
import Icon, {type IconName} from './Icon';
import Touchable from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
}

const IconButton = ({icon, label, onPress, color = 'action'}: Props) => (
  <Touchable
    aria-label={label}
    onPress={onPress}
    style={useStyles(createStyles).target}>
    <Icon name={icon} color={color} scale={1.15} />
  </Touchable>
);

const createStyles = ({touch}: Theme) =>
  StyleSheet.create({
    target: {
      width: touch,
      height: touch,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });

export default IconButton;
