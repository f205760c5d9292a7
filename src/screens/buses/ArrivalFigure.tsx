import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';

interface Props {
  text: string;
  isLive: boolean;
  isOutdated: boolean;
}

const ArrivalFigure = ({text, isLive, isOutdated}: Props) => {
  const timetableColor = isOutdated ? 'secondary' : 'text';
  return (
    <View style={styles.figure}>
      {isLive && <Icon name="access-point" color="good" scale={0.7} />}
      <AppText
        kind="heading"
        color={isLive ? 'good' : timetableColor}
        style={styles.text}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
  },
  text: {flexShrink: 1},
});

export default ArrivalFigure;
