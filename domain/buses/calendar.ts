import {DAY, HOUR, MINUTE, SECOND} from '../time';

/** Dates are in the GTFS format `YYYYMMDD`, which sorts as text. */
export interface Service {
  id: string;
  /** `weekdays` is indexed like `Date.getUTCDay`. */
  weekly?: {weekdays: boolean[]; startDate: string; endDate: string};
  /** True adds a date and false removes it. */
  exceptions: Map<string, boolean>;
}

export interface Calendar {
  /** From `createOffsetFormat`, for the feed's time zone. */
  offsetFormat: Intl.DateTimeFormat;
  services: Service[];
  /** The latest stop time of any trip, in seconds after the start of its service day. */
  maxTime: number;
}

export interface ServiceDay {
  date: string;
  /** Epoch seconds from which this day's stop times are measured. */
  start: number;
  serviceIds: Set<string>;
}

export const LOOKAHEAD_DAYS = 7;

/** Throws a `RangeError` if `timeZone` is not an IANA time zone. */
export const createOffsetFormat = (timeZone: string) =>
  new Intl.DateTimeFormat('en-US', {timeZone, timeZoneName: 'longOffset'});

const getUtcOffsetMs = (offsetFormat: Intl.DateTimeFormat, epochMs: number) => {
  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(offsetFormat.format(epochMs)) ?? [];
  const magnitude = Number(hours) * HOUR + Number(minutes) * MINUTE;
  return sign === '-' ? -magnitude : magnitude;
};

const isServiceActive = (
  {weekly, exceptions}: Service,
  date: string,
  weekday: number,
) =>
  exceptions.get(date) ??
  (weekly?.weekdays[weekday] &&
    date >= weekly.startDate &&
    date <= weekly.endDate);

const getServiceDay = (
  {offsetFormat, services}: Calendar,
  epochDay: number,
): ServiceDay => {
  const utcMidnight = new Date(epochDay * DAY);
  const date = utcMidnight.toISOString().slice(0, 10).replace(/-/g, '');
  // GTFS measures from noon minus 12 hours, which is not midnight on a daylight saving transition.
  const utcNoon = utcMidnight.getTime() + 12 * HOUR;
  const estimatedNoon = utcNoon - getUtcOffsetMs(offsetFormat, utcNoon);
  const localNoon = utcNoon - getUtcOffsetMs(offsetFormat, estimatedNoon);
  const activeServices = services.filter(service =>
    isServiceActive(service, date, utcMidnight.getUTCDay()),
  );
  return {
    date,
    start: (localNoon - 12 * HOUR) / SECOND,
    serviceIds: new Set(activeServices.map(({id}) => id)),
  };
};

/** In date order, every service day whose trips can run between `now` and the lookahead limit. */
export const listServiceDays = (
  calendar: Calendar,
  now: Date,
): ServiceDay[] => {
  // One extra day at each end covers the UTC offset and delayed trips.
  const firstDay =
    Math.floor((now.getTime() - calendar.maxTime * SECOND) / DAY) - 1;
  const lastDay = Math.floor(now.getTime() / DAY) + LOOKAHEAD_DAYS + 1;
  return Array.from({length: lastDay - firstDay + 1}, (_, index) =>
    getServiceDay(calendar, firstDay + index),
  );
};

/** The first and last date that any service covers. */
export const getDateRange = ({services}: Calendar) => {
  const dates = services
    .flatMap(({weekly, exceptions}) => [
      ...(weekly ? [weekly.startDate, weekly.endDate] : []),
      ...[...exceptions.keys()].filter(date => exceptions.get(date)),
    ])
    .sort();
  return {firstDate: dates[0], lastDate: dates.at(-1)};
};
