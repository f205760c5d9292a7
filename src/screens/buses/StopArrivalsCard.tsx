import {useTranslation} from 'react-i18next';
import type {BusStop} from '../../../domain/buses/schemas';
import Button from '../../components/Button';
import {joinCaption} from '../../shared/utils/joinCaption';
import ArrivalRow from './ArrivalRow';
import StopCard from './StopCard';
import UpdatedCaption from './UpdatedCaption';
import {useBusRouter} from './useBusRouter';
import {useBusText} from './useBusText';
import {useStopLines} from './useStopLines';

const MAX_VISIBLE_LINES = 4;

interface Props {
  stop: BusStop;
  asOf: string;
  distanceText?: string;
}

/** A stop with the next bus of its first lines. */
const StopArrivalsCard = ({stop, asOf, distanceText}: Props) => {
  const {t} = useTranslation();
  const {formatTowards, joinLineNames} = useBusText();
  const {openStop, openLineAtStop} = useBusRouter();
  const lines = useStopLines({lines: stop.lines, asOf});
  const boardingLines = lines.filter(({dropOffOnly}) => !dropOffOnly);
  const visibleLines = (boardingLines.length > 0 ? boardingLines : lines).slice(
    0,
    MAX_VISIBLE_LINES,
  );
  const hiddenLineNames = lines
    .map(({line}) => line)
    .filter(name => !visibleLines.some(({line}) => line === name));
  const moreLabel =
    hiddenLineNames.length > 0
      ? t('buses.stop.moreLines', {names: joinLineNames(hiddenLineNames)})
      : t('buses.stop.allLines');
  return (
    <StopCard
      stop={stop}
      caption={
        <UpdatedCaption
          asOf={asOf}
          prefix={joinCaption(distanceText, formatTowards(stop))}
        />
      }>
      {lines.length > 0 && (
        <>
          {visibleLines.map(line => (
            <ArrivalRow
              key={line.id}
              line={line}
              onPress={() => openLineAtStop(line, stop.id)}
            />
          ))}
          {lines.length > visibleLines.length && (
            <Button
              kind="plain"
              label={moreLabel}
              onPress={() => openStop(stop)}
            />
          )}
        </>
      )}
    </StopCard>
  );
};

export default StopArrivalsCard;
