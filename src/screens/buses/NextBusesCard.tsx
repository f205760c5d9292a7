import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {useBusStop} from '../../network/buses';
import {joinCaption} from '../../shared/utils/joinCaption';
import ArrivalTiles from './ArrivalTiles';
import {useStopLines} from './useStopLines';

interface Props {
  stopId: string;
  lineId: string;
  directionIndex: number;
}

/** Renders nothing if the direction does not serve the stop. */
const NextBusesCard = ({stopId, lineId, directionIndex}: Props) => {
  const {t} = useTranslation();
  const stop = useBusStop(stopId).data;
  const line = useStopLines(stop).find(
    candidate =>
      candidate.lineId === lineId &&
      candidate.directionIndex === directionIndex,
  );
  if (!stop || !line) {
    return null;
  }
  return (
    <Card>
      <AppText kind="strong">
        {joinCaption(
          t('buses.line.nextBusesAt', {name: stop.name}),
          line.dropOffOnly && t('buses.arrival.dropOffOnly'),
        )}
      </AppText>
      <ArrivalTiles line={line} />
    </Card>
  );
};

export default NextBusesCard;
