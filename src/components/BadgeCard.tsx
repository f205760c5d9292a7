import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName, Theme} from '../styles/theme';
import {useStyles} from '../styles/ThemeProvider';
import Card from './Card';
import Icon, {type IconName} from './Icon';

const BADGE = 72;

/** A card with a round icon over its top edge. */
const BadgeCard = ({
  icon,
  color = 'brand',
  children,
}: PropsWithChildren<{icon: IconName; color?: ColorName}>) => {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <View style={styles.badge}>
        <Icon name={icon} color={color} scale={1.5} />
      </View>
      {children}
    </Card>
  );
};

const createStyles = ({colors, gutter}: Theme) =>
  StyleSheet.create({
    card: {marginTop: BADGE / 2},
    badge: {
      width: BADGE,
      height: BADGE,
      borderRadius: BADGE,
      marginTop: -BADGE / 2 - gutter,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.card,
      boxShadow: '0 2px 8px rgba(0, 0, 0, 0.16)',
    },
  });

export default BadgeCard;
