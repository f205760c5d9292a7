import {useTranslation} from 'react-i18next';
import {getVisibleData, QueryFallback} from '../../components/queryStates';
import Row from '../../components/Row';
import {RowSlice} from '../../components/Rows';
import SectionTitle from '../../components/SectionTitle';
import StateCard from '../../components/StateCard';
import type {useBusSearch} from '../../network/buses';
import {joinCaption} from '../../shared/utils/joinCaption';
import LineRow from './LineRow';
import type {ListItem} from './listItem';
import {useBusRouter} from './useBusRouter';
import {useBusText} from './useBusText';

/** `rows` as one card under `title`, or nothing if there are none. */
const buildSection = (title: string, rows: ListItem[]): ListItem[] =>
  rows.length === 0
    ? []
    : [
        {key: title, element: <SectionTitle title={title} />},
        ...rows.map(({key, element}, index) => ({
          key,
          isAttached: index > 0,
          element: (
            <RowSlice first={index === 0} last={index === rows.length - 1}>
              {element}
            </RowSlice>
          ),
        })),
      ];

export const useSearchItems = (
  query: ReturnType<typeof useBusSearch>,
): ListItem[] => {
  const {t} = useTranslation();
  const {formatTowards, formatLineNames} = useBusText();
  const {openLine, openStop} = useBusRouter();
  const results = getVisibleData(query);

  if (!results) {
    return [{key: 'fallback', element: <QueryFallback query={query} />}];
  }
  if (results.lines.length === 0 && results.stops.length === 0) {
    const element = (
      <StateCard
        icon="magnify"
        title={t('buses.search.empty')}
        text={t('buses.search.emptyHelp')}
      />
    );
    return [{key: 'noResults', element}];
  }
  const lineRows = results.lines.map(({id, line, name}) => ({
    key: `line:${id}`,
    element: <LineRow line={line} title={name} onPress={() => openLine(id)} />,
  }));
  const stopRows = results.stops.map(stop => ({
    key: `stop:${stop.id}`,
    element: (
      <Row
        icon="bus-stop"
        title={stop.name}
        caption={joinCaption(
          formatTowards(stop),
          formatLineNames(stop.lineNames),
        )}
        onPress={() => openStop(stop)}
      />
    ),
  }));
  return [
    ...buildSection(t('buses.search.lines'), lineRows),
    ...buildSection(t('buses.search.stops'), stopRows),
  ];
};
