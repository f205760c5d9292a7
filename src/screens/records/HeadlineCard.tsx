import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Figure from './Figure';
import {useRecordText} from './useRecordText';

interface Props {
  label: string;
  figure: string;
  asOf: string;
}

const HeadlineCard = ({
  label,
  figure,
  asOf,
  children,
}: PropsWithChildren<Props>) => {
  const {formatAsOf} = useRecordText();
  return (
    <Card>
      <View accessible>
        <AppText kind="caption">{label}</AppText>
        <Figure text={figure} />
        <AppText kind="caption">{formatAsOf(asOf)}</AppText>
      </View>
      {children}
    </Card>
  );
};

export default HeadlineCard;
