import {DAY, HOUR} from '../time';

export const SESSION_LIFETIME = 7 * DAY;

/** A passed check could come from a forwarded link, so the old phone number gets time to refuse. */
export const MOVE_DELAY = 72 * HOUR;

/** Carriers reissue a phone number that has been inactive for this long. */
export const DORMANCY_PERIOD = 90 * DAY;
