import {Image, StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import type {Theme} from '../../../styles/theme';
import {useStyles} from '../../../styles/ThemeProvider';

/** Shows a placeholder icon until `uri` is known. */
const Thumbnail = ({uri}: {uri?: string}) => {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.frame}>
      {uri ? (
        <Image source={{uri}} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="image-outline" />
      )}
    </View>
  );
};

const createStyles = ({colors, radius, touch}: Theme) =>
  StyleSheet.create({
    frame: {
      width: touch + 16,
      height: touch + 16,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.inset,
    },
  });

export default Thumbnail;
