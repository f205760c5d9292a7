import {StyleSheet, View, type ViewProps} from 'react-native';
import type {Theme} from '../styles/theme';
import {useStyles} from '../styles/ThemeProvider';

const Card = ({style, ...view}: ViewProps) => (
  <View {...view} style={[useStyles(createStyles).card, style]} />
);

const createStyles = ({colors, radius, gutter, gap, shadow}: Theme) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.card,
      borderRadius: radius.card,
      boxShadow: shadow,
      padding: gutter,
      gap,
    },
  });

export default Card;
