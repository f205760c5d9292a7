import {StyleSheet, View} from 'react-native';
import type {Theme, Tone} from '../styles/theme';
import {useStyles, useTheme} from '../styles/ThemeProvider';
import Icon, {type IconName} from './Icon';

const IconBadge = ({icon, tone = 'action'}: {icon: IconName; tone?: Tone}) => {
  const styles = useStyles(createStyles);
  const {tints} = useTheme();
  return (
    <View style={[styles.badge, {backgroundColor: tints[tone]}]}>
      <Icon name={icon} color={tone} />
    </View>
  );
};

const createStyles = ({icon}: Theme) =>
  StyleSheet.create({
    badge: {
      width: icon + 20,
      height: icon + 20,
      borderRadius: icon + 20,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });

export default IconBadge;
