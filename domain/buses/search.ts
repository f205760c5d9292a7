import {MAX_PAGE_ROWS} from '../endpoint';
import type {SearchHit} from '../home/schemas';
import type {Language} from '../language';
import {formatLineName} from './lineName';
import {toLineSummary} from './lines';
import type {LineSummary, StopSummary} from './schemas';
import {toStopIdentity} from './stops';
import type {Timetable} from './timetable';

export const searchLines = (
  timetable: Timetable,
  query: string,
  language: Language,
): LineSummary[] =>
  timetable
    .searchRoutes(query)
    .slice(0, MAX_PAGE_ROWS)
    .map(route => toLineSummary(route, language));

export const searchLinesAndStops = (
  timetable: Timetable,
  query: string,
  language: Language,
): {lines: LineSummary[]; stops: StopSummary[]} => ({
  lines: searchLines(timetable, query, language),
  stops: timetable
    .searchStops(query)
    .slice(0, MAX_PAGE_ROWS)
    .map(stop => ({
      ...toStopIdentity(stop, language),
      lineNames: [
        ...new Set(stop.routes.map(({route}) => route.shortName[language])),
      ],
    })),
});

/** Lines as results of Home's search. */
export const findLineHits = (
  timetable: Timetable,
  query: string,
  language: Language,
): SearchHit[] =>
  searchLines(timetable, query, language).map(({id, line, name}) => ({
    kind: 'busLine',
    id,
    title: formatLineName(line, language),
    subtitle: name,
  }));
