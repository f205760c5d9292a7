export const MAX_ACTIVE_BOOKINGS = 3;
export const MAX_WAITLIST_ENTRIES = 3;
export const MAX_DAILY_EXPIRED_HOLDS = 10;
export const MAX_DAILY_LIMIT_ERRORS = 20;
