import {StyleSheet, View, type ViewProps} from 'react-native';
import type {Theme} from '../styles/theme';
import {useStyles} from '../styles/ThemeProvider';

const Card = ({style, ...view}: ViewProps) => (
  <View {...view} style={[useStyles(sheet).card, style]} />
);

const sheet = ({colors, radius, gutter, gap, shadow}: Theme) =>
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
