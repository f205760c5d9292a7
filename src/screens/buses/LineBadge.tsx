import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';

const LineBadge = ({line}: {line: string}) => (
  <View style={useStyles(createStyles).badge}>
    <AppText kind="strong" color="onAction" align="center">
      {line}
    </AppText>
  </View>
);

const createStyles = ({colors, type}: Theme) =>
  StyleSheet.create({
    badge: {
      minWidth: type.strong.fontSize * 2 + 14,
      maxWidth: '40%',
      paddingHorizontal: 6,
      paddingVertical: 5,
      borderRadius: 6,
      backgroundColor: colors.action,
    },
  });

export default LineBadge;
