import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {PROVINCES, type Province} from '../../../domain/records/provinces';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Field from '../../components/Field';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useLanguage} from '../../language/useLanguage';
import {joinCaption} from '../../shared/utils/joinCaption';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';

interface Props {
  value: Province | undefined;
  onChange(province: Province): void;
}

const ProvincePicker = ({value, onChange}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  const formatProvince = ({abbreviation, name}: Province) =>
    joinCaption(abbreviation, name[language]);
  const label = t('records.vehicles.province');
  const prompt = t('records.vehicles.chooseProvince');
  const valueText = value ? formatProvince(value) : prompt;
  const closeDialog = () => setIsOpen(false);

  return (
    <Field label={label}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={styles.control}>
        <AppText style={styles.valueText}>{valueText}</AppText>
        <Icon name="chevron-down" />
      </Touchable>
      {isOpen && (
        <Dialog title={prompt} onClose={closeDialog}>
          <View role="radiogroup" aria-label={label} style={styles.grid}>
            {PROVINCES.map(province => (
              <Touchable
                key={province.code}
                role="radio"
                aria-checked={province === value}
                aria-label={formatProvince(province)}
                onPress={() => {
                  onChange(province);
                  closeDialog();
                }}
                style={[styles.option, province === value && styles.selected]}>
                <AppText
                  kind="heading"
                  color={province === value ? 'onAction' : 'text'}>
                  {province.abbreviation}
                </AppText>
              </Touchable>
            ))}
          </View>
          <Button
            kind="secondary"
            label={t('common.close')}
            onPress={closeDialog}
          />
        </Dialog>
      )}
    </Field>
  );
};

const createStyles = ({colors, touch, radius, gap, elder}: Theme) =>
  StyleSheet.create({
    control: {
      minHeight: touch,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: gap,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.control,
    },
    valueText: {flex: 1},
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 4,
    },
    option: {
      width: elder ? '18.5%' : '15.5%',
      minWidth: touch,
      minHeight: touch,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
      backgroundColor: colors.inset,
    },
    selected: {backgroundColor: colors.action},
  });

export default ProvincePicker;
