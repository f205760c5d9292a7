import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import type {Theme} from '../../styles/theme';
import {useStyles, useTheme} from '../../styles/ThemeProvider';

const getInitials = (name: string) =>
  name
    .split(' ', 2)
    .map(([first]) => first)
    .join('');

const DoctorInitials = ({name}: {name: string}) => {
  const styles = useStyles(createStyles);
  if (useTheme().isCompact) {
    return null;
  }
  return (
    <View aria-hidden style={styles.circle}>
      <AppText
        kind="strong"
        color="action"
        allowFontScaling={false}
        style={styles.letters}>
        {getInitials(name)}
      </AppText>
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    circle: {
      width: 44,
      height: 44,
      borderRadius: 22,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.inset,
    },
    letters: {fontSize: 16, lineHeight: 22},
  });

export default DoctorInitials;
