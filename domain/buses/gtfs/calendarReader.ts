import {createOffsetFormat, type Calendar, type Service} from '../calendar';
import {getOrCreate} from '../getOrCreate';
import {FeedError, type GtfsTable} from './table';

const WEEKDAY_COLUMNS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];

const SERVICE_ADDED = 1;
const SERVICE_REMOVED = 2;

/** Reads the feed's time zone and the dates on which each service runs. */
export const createCalendarReader = () => {
  const services = new Map<string, Service>();
  let offsetFormat: Intl.DateTimeFormat | undefined;

  const tables: GtfsTable[] = [
    {
      file: 'agency.txt',
      requiredColumns: ['agency_timezone'],
      readRow(row) {
        const timeZone = row.requireText('agency_timezone');
        try {
          // GTFS requires all agencies of a feed to share one time zone.
          offsetFormat ??= createOffsetFormat(timeZone);
        } catch {
          row.reject('agency_timezone', 'is not an IANA time zone');
        }
      },
    },
    {
      file: 'calendar.txt',
      isOptional: true,
      requiredColumns: [
        'service_id',
        ...WEEKDAY_COLUMNS,
        'start_date',
        'end_date',
      ],
      readRow(row) {
        const id = row.requireUniqueId('service_id', services);
        const weekly = {
          weekdays: WEEKDAY_COLUMNS.map(
            column => row.requireInteger(column, 0, 1) === 1,
          ),
          startDate: row.requireDate('start_date'),
          endDate: row.requireDate('end_date'),
        };
        services.set(id, {id, weekly, exceptions: new Map()});
      },
    },
    {
      file: 'calendar_dates.txt',
      isOptional: true,
      requiredColumns: ['service_id', 'date', 'exception_type'],
      readRow(row) {
        const id = row.requireText('service_id');
        const service = getOrCreate(services, id, () => ({
          id,
          exceptions: new Map(),
        }));
        const exceptionType = row.requireInteger(
          'exception_type',
          SERVICE_ADDED,
          SERVICE_REMOVED,
        );
        service.exceptions.set(
          row.requireDate('date'),
          exceptionType === SERVICE_ADDED,
        );
      },
    },
  ];

  const buildCalendar = (maxTime: number): Calendar => {
    if (!offsetFormat) {
      throw new FeedError('agency.txt', undefined, 'the file has no rows');
    }
    return {offsetFormat, services: [...services.values()], maxTime};
  };

  return {tables, services, buildCalendar};
};
