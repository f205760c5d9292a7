import {StyleSheet, View, type ViewProps} from 'react-native';
import type {Theme, Tone} from '../styles/theme';
import {useStyles, useTheme} from '../styles/ThemeProvider';

/** The tinted box that holds a card's key fact. */
const Inset = ({
  tone = 'action',
  style,
  ...view
}: ViewProps & {tone?: Tone}) => {
  const styles = useStyles(createStyles);
  const {tints} = useTheme();
  return (
    <View
      {...view}
      style={[styles.inset, {backgroundColor: tints[tone]}, style]}
    />
  );
};

const createStyles = ({radius, gap}: Theme) =>
  StyleSheet.create({
    inset: {borderRadius: radius.control, padding: gap, gap: 2},
  });

export default Inset;
