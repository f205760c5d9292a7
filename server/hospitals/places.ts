import type {LocalDate} from '../../domain/time';
import {prepareStatement} from '../db/statements';

/** Gives back one place for each mention of a slot. Locking in id order keeps batches from deadlocking. */
export const givePlacesBack = prepareStatement<never, {slotIds: string[]}>(`
  with freed as (
    select id, count(*) as places from unnest(cast(:slotIds as uuid[])) id group by id),
  locked as (
    select id, places from slots join freed using (id) order by id for no key update of slots)
  update slots
  set taken = taken - places, remaining = greatest(0, capacity - (taken - places))
  from locked where slots.id = locked.id`);

/** Adds the given lapses and refusals to an account's day, once for each mention of it. */
export const addStrikes = prepareStatement<
  never,
  {userIds: string[]; date: LocalDate; lapses: number; refusals: number}
>(`
  insert into booking_strikes as old
  select id, :date, count(*) * :lapses, count(*) * :refusals
  from unnest(cast(:userIds as uuid[])) id group by id order by id
  on conflict (user_id, date) do update
  set lapses = old.lapses + excluded.lapses, refusals = old.refusals + excluded.refusals`);
