import {StyleSheet, View} from 'react-native';
import type {Theme, Tone} from '../styles/theme';
import {useStyles, useTheme} from '../styles/ThemeProvider';
import AppText from './AppText';
import Button, {type ButtonProps} from './Button';
import Icon, {type IconName} from './Icon';
import Inset from './Inset';
import {useAnnouncement} from './useAnnouncement';

const ICONS = {
  info: 'information-outline',
  good: 'check-circle-outline',
  warning: 'alert-outline',
  bad: 'alert-circle-outline',
} satisfies Partial<Record<Tone, IconName>>;

/** Some tints are close to the page colour, so a faint border outlines the banner. */
const BORDER_ALPHA_HEX = '33';

interface Props {
  tone: keyof typeof ICONS;
  text: string;
  icon?: IconName;
  action?: ButtonProps;
  /** Spans the screen, under its header. */
  edgeToEdge?: boolean;
}

const Banner = ({
  tone,
  text,
  icon = ICONS[tone],
  action,
  edgeToEdge,
}: Props) => {
  const styles = useStyles(createStyles);
  const {colors, isCompact} = useTheme();
  const isAlert = tone !== 'info';
  useAnnouncement(isAlert ? text : undefined);
  return (
    <Inset
      tone={tone}
      style={[
        styles.banner,
        {borderColor: colors[tone] + BORDER_ALPHA_HEX},
        edgeToEdge && styles.edgeToEdge,
      ]}>
      <View style={styles.message}>
        {!isCompact && (
          <View style={styles.icon}>
            <Icon name={icon} color={tone} scale={0.9} />
          </View>
        )}
        <AppText
          role={isAlert ? 'alert' : undefined}
          color={tone}
          style={styles.text}>
          {text}
        </AppText>
      </View>
      {action && <Button kind="secondary" {...action} />}
    </Inset>
  );
};

const createStyles = ({gutter, type}: Theme) =>
  StyleSheet.create({
    banner: {gap: 10, borderWidth: 1},
    edgeToEdge: {borderRadius: 0, borderWidth: 0, paddingHorizontal: gutter},
    message: {flexDirection: 'row', alignItems: 'flex-start', gap: 8},
    icon: {minHeight: type.body.lineHeight, justifyContent: 'center'},
    text: {flex: 1},
  });

export default Banner;
