import {useTranslation} from 'react-i18next';
import type {Arrival, StopIdentity} from '../../../domain/buses/schemas';
import {useDateFormat} from '../../language/useLanguage';
import type {DisplayLine} from './useStopLines';

/** Localized text shared by the bus screens and Home. */
export const useBusText = () => {
  const {t} = useTranslation();
  const formatDate = useDateFormat();

  const joinLineNames = (names: string[]) =>
    [...new Set(names)].join(t('buses.stop.lineSeparator'));
  const formatClockTime = ({arrivesAt}: Arrival) =>
    formatDate(arrivesAt, 'time');
  const formatMinutes = ({minutes}: Arrival) =>
    minutes > 0
      ? t('buses.arrival.minutes', {minutes})
      : t('buses.arrival.due');

  return {
    joinLineNames,
    formatClockTime,
    formatMinutes,

    /** Minutes for a live arrival, and the clock time otherwise. */
    formatArrivalTime: (arrival: Arrival) =>
      arrival.live ? formatMinutes(arrival) : formatClockTime(arrival),

    formatStopsAway: ({stopsAway, departed}: Arrival) =>
      stopsAway > 0
        ? t('buses.arrival.stopsAway', {count: stopsAway})
        : t(departed ? 'buses.arrival.atStop' : 'buses.arrival.startsHere'),

    /** Why `line` has no arrivals. */
    formatNoArrivals({nextServiceAt, isOutdated}: DisplayLine) {
      if (nextServiceAt) {
        return t('buses.arrival.nextService', {
          time: formatDate(nextServiceAt, 'dayAndTime'),
        });
      }
      return t(
        isOutdated ? 'buses.arrival.outdated' : 'buses.arrival.noService',
      );
    },

    formatTowards: ({towards}: StopIdentity) =>
      towards && t('buses.stop.towards', {name: towards}),

    formatLineNames: (names: string[]) =>
      names.length > 0
        ? t('buses.stop.lines', {
            count: new Set(names).size,
            names: joinLineNames(names),
          })
        : t('buses.arrival.noService'),
  };
};
