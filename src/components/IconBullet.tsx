import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import type {Theme} from '../styles/theme';
import {useStyles} from '../styles/ThemeProvider';

/** One sentence of a list, with an icon as its bullet. */
const IconBullet = ({icon, text}: {icon: IconName; text: string}) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} color="brand" scale={0.9} />
      </View>
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
};

const createStyles = ({gap, type}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'flex-start', gap},
    icon: {minHeight: type.body.lineHeight, justifyContent: 'center'},
    text: {flex: 1},
  });

export default IconBullet;
