import type {ComponentPropsWithRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {Theme} from '../styles/theme';
import {useStyles} from '../styles/ThemeProvider';

/** A scrolling column of cards. */
const Page = (scrollViewProps: ComponentPropsWithRef<typeof ScrollView>) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={useStyles(createStyles).content}
    {...scrollViewProps}
  />
);

const createStyles = ({gutter, gap}: Theme) =>
  StyleSheet.create({content: {padding: gutter, gap}});

export default Page;
