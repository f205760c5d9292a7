import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StopIdentity} from '../../../domain/buses/schemas';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Touchable from '../../components/Touchable';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';
import FavouriteButton from './FavouriteButton';
import {useBusRouter} from './useBusRouter';

interface Props {
  stop: StopIdentity;
  caption: ReactNode;
}

/** A stop's name, which opens the stop, and its star. `children` go under a divider. */
const StopCard = ({stop, caption, children}: PropsWithChildren<Props>) => {
  const styles = useStyles(createStyles);
  const {openStop} = useBusRouter();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable onPress={() => openStop(stop)} style={styles.title}>
          <AppText kind="strong">{stop.name}</AppText>
          {caption}
        </Touchable>
        <FavouriteButton stop={stop} />
      </View>
      {children ? <View style={styles.body}>{children}</View> : null}
    </Card>
  );
};

const createStyles = ({colors, gap}: Theme) =>
  StyleSheet.create({
    card: {paddingVertical: 2, gap: 0},
    header: {flexDirection: 'row', alignItems: 'center', marginRight: -10},
    title: {flex: 1, gap: 2, paddingVertical: gap},
    body: {borderTopWidth: 1, borderTopColor: colors.line, paddingVertical: 2},
  });

export default StopCard;
