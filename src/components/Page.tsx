import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import type {Theme} from '../styles/theme';
import {useStyles} from '../styles/ThemeProvider';

/** A scrolling column of cards. */
const Page = (scroll: ScrollViewProps) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={useStyles(createStyles).content}
    {...scroll}
  />
);

const createStyles = ({gutter, gap}: Theme) =>
  StyleSheet.create({content: {padding: gutter, gap}});

export default Page;
