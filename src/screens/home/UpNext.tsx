import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import SectionTitle from '../../components/SectionTitle';
import Touchable from '../../components/Touchable';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';
import type {UpNextItem} from './upNextItem';

const COLLAPSED_ITEM_COUNT = 5;

export const UpNextList = ({items}: {items: UpNextItem[]}) => {
  const {t} = useTranslation();
  const [isExpanded, setExpanded] = useState(false);
  const visibleItems = isExpanded
    ? items
    : items.slice(0, COLLAPSED_ITEM_COUNT);
  const hiddenCount = items.length - visibleItems.length;
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('home.upNext')} />
      <Rows>
        {visibleItems.map(({id, kind, icon, tone, title, caption, onPress}) => (
          <Row
            key={`${kind}:${id}`}
            icon={icon}
            tone={tone}
            title={title}
            caption={caption}
            onPress={onPress}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            kind="plain"
            label={t('home.showMore', {hiddenCount})}
            onPress={() => setExpanded(true)}
          />
        )}
      </Rows>
    </>
  );
};

/** The most urgent item in elder mode. The whole card is the touch target. */
export const UpNextCard = ({item}: {item: UpNextItem}) => {
  const styles = useStyles(createStyles);
  return (
    <Touchable onPress={item.onPress}>
      <Card>
        <View style={styles.text}>
          <AppText kind="heading">{item.title}</AppText>
          <AppText>{item.caption}</AppText>
        </View>
        <View style={styles.action}>
          <AppText kind="heading" color="onAction" align="center">
            {item.actionLabel}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
};

const createStyles = ({colors, radius, touch}: Theme) =>
  StyleSheet.create({
    text: {gap: 2},
    action: {
      minHeight: touch,
      justifyContent: 'center',
      padding: 8,
      borderRadius: radius.control,
      backgroundColor: colors.action,
    },
  });
