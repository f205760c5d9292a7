import type {LocalDate} from '../../domain/time';
import {prepareStatement} from '../db/statements';

/** Adds the two counts to an account's row for `date`, once for each occurrence in `userIds`. */
export const incrementDailyCounts = prepareStatement<
  never,
  {
    userIds: string[];
    date: LocalDate;
    expiredHoldCount: number;
    limitErrorCount: number;
  }
>(`
  insert into daily_booking_counts as existing
  select id, :date, count(*) * :expiredHoldCount, count(*) * :limitErrorCount
  from unnest(cast(:userIds as uuid[])) id group by id order by id
  on conflict (user_id, date) do update set
    expired_hold_count = existing.expired_hold_count + excluded.expired_hold_count,
    limit_error_count = existing.limit_error_count + excluded.limit_error_count`);
