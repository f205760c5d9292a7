import {useTranslation} from 'react-i18next';
import {formatLineName} from '../../../domain/buses/lineName';
import {useLanguage} from '../../language/useLanguage';
import {useBusStop} from '../../network/buses';
import {selectFavouriteStops} from '../../shared/redux/favouriteStops';
import {useAppSelector} from '../../shared/redux/hooks';
import {joinCaption} from '../../shared/utils/joinCaption';
import type {UpNextItem} from '../home/upNextItem';
import {useBusRouter} from './useBusRouter';
import {useBusText} from './useBusText';
import {useStopLines} from './useStopLines';

/** The next bus at the first favourite stop. An outdated response produces no item. */
export const useBusUpNext = (): UpNextItem[] => {
  const {t} = useTranslation();
  const language = useLanguage();
  const {openStop} = useBusRouter();
  const text = useBusText();
  const [favourite] = useAppSelector(selectFavouriteStops);
  const stop = useBusStop(favourite?.id).data;
  const [nextBus] = useStopLines(stop)
    .filter(({isOutdated, dropOffOnly}) => !isOutdated && !dropOffOnly)
    .flatMap(line => line.arrivals.map(arrival => ({line, arrival})))
    .sort((a, b) => a.arrival.minutes - b.arrival.minutes);
  if (!stop || !nextBus) {
    return [];
  }
  const {line, arrival} = nextBus;
  return [
    {
      id: `bus:${stop.id}`,
      kind: 'bus',
      icon: 'bus-clock',
      tone: 'good',
      title: t('buses.upNext.title', {
        line: formatLineName(line.line, language),
        stop: stop.name,
      }),
      caption: joinCaption(
        t('buses.arrival.to', {headsign: line.headsign}),
        !arrival.live && t('buses.arrival.timetable'),
        text.formatArrivalTime(arrival),
      ),
      actionLabel: t('buses.upNext.action'),
      onPress: () => openStop(stop),
    },
  ];
};
