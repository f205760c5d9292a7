import {StyleSheet} from 'react-native';
import AppText from './AppText';

const SectionTitle = ({title, note}: {title: string; note?: string}) => (
  <AppText role="heading" kind="strong" style={styles.title}>
    {title}
    {note ? <AppText kind="caption">{`  ${note}`}</AppText> : null}
  </AppText>
);

const styles = StyleSheet.create({title: {marginTop: 4}});

export default SectionTitle;
