import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isOutdated} from '../../../domain/buses/freshness';
import {formatLineName} from '../../../domain/buses/lineName';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import {useLanguage} from '../../language/useLanguage';
import {useBusLine} from '../../network/buses';
import type {BUS_LINE} from '../../routes/buses';
import type {ScreenProps} from '../../routes/route';
import {joinCaption} from '../../shared/utils/joinCaption';
import {useNow} from '../../shared/utils/useNow';
import LineStopRow from './LineStopRow';
import LineSummaryCard from './LineSummaryCard';
import NextBusesCard from './NextBusesCard';
import UpdatedCaption from './UpdatedCaption';
import {FRESHNESS_CHECK_INTERVAL} from './useStopLines';

const BusLineScreen = ({route: {params}}: ScreenProps<typeof BUS_LINE>) => {
  const {t} = useTranslation();
  const language = useLanguage();
  const now = useNow(FRESHNESS_CHECK_INTERVAL);
  const query = useBusLine(params.id);
  const line = query.data;
  const [selectedIndex, setSelectedIndex] = useState(
    params.directionIndex ?? 0,
  );
  // A new timetable can have fewer directions than the one that the index came from.
  const directionIndex =
    line && !line.directions[selectedIndex] ? 0 : selectedIndex;
  const {stops = [], buses = []} = line?.directions[directionIndex] ?? {};
  const areBusesCurrent = line !== undefined && !isOutdated(line.asOf, now);

  // A loop passes a stop twice, so the index is the row's key.
  const rows = stops.map((stop, index) => ({id: `${index}`, index, stop}));
  const summary = joinCaption(
    t('buses.line.stopCount', {stopCount: stops.length}),
    areBusesCurrent && t('buses.line.busCount', {count: buses.length}),
  );

  return (
    <Screen
      title={
        line ? formatLineName(line.line, language) : t('buses.line.title')
      }>
      <QueryList
        query={query}
        offlineText={t('buses.offline')}
        items={rows}
        empty={{icon: 'bus', title: t('buses.arrival.noService')}}
        header={
          <>
            {line && (
              <LineSummaryCard
                line={line}
                directionIndex={directionIndex}
                onDirectionChange={setSelectedIndex}
              />
            )}
            {params.stopId ? (
              <NextBusesCard
                stopId={params.stopId}
                lineId={params.id}
                directionIndex={directionIndex}
              />
            ) : null}
            {line && <UpdatedCaption asOf={line.asOf} prefix={summary} />}
          </>
        }>
        {({stop, index}) => (
          <LineStopRow
            stop={stop}
            buses={
              areBusesCurrent
                ? buses.filter(({stopIndex}) => stopIndex === index)
                : []
            }
            isFirst={index === 0}
            isLast={index === stops.length - 1}
            isSelected={stop.id === params.stopId}
          />
        )}
      </QueryList>
    </Screen>
  );
};

export default BusLineScreen;
