import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import type {Theme} from '../../styles/theme';

/** Text with the icon and colour that mark live data. */
const LiveText = ({text, kind}: {text: string; kind: keyof Theme['type']}) => (
  <View style={styles.row}>
    <Icon name="access-point" color="good" scale={0.7} />
    <AppText kind={kind} color="good" style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%'},
  text: {flexShrink: 1},
});

export default LiveText;
