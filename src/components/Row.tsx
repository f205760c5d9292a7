import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Theme, Tone} from '../styles/theme';
import {useStyles, useTheme} from '../styles/ThemeProvider';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import IconBadge from './IconBadge';
import Touchable from './Touchable';

interface Props {
  title: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Wraps below the text when the row is too narrow for both. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** A list row. `children` are rendered below the caption. */
const Row = ({
  title,
  caption,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  children,
}: PropsWithChildren<Props>) => {
  const styles = useStyles(createStyles);
  const {isCompact} = useTheme();
  const content = (
    <>
      {leading ?? (icon && !isCompact && <IconBadge icon={icon} tone={tone} />)}
      <View style={styles.middle}>
        <View style={styles.text}>
          <AppText kind="strong">{title}</AppText>
          {caption ? <AppText kind="caption">{caption}</AppText> : null}
          {children}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" scale={0.9} />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const createStyles = ({touch, gap, type}: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: touch,
      flexDirection: 'row',
      alignItems: 'center',
      gap,
      paddingVertical: gap,
    },
    middle: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: 8,
    },
    text: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: type.strong.fontSize * 7.5,
      gap: 2,
    },
    trailing: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      flexShrink: 1,
      alignItems: 'center',
      gap: 10,
    },
  });

export default Row;
