/** SQL that disables one guard in the soak's temporary database, to show that the audit detects it. */
export const GUARD_REMOVALS = {
  'booking-limits': 'drop index one_per_seat, one_per_department_and_day',

  'single-credit': 'drop index one_credit_per_account_version',

  // Makes the `remaining > 0` condition of a booking always true.
  capacity: `
    create function keep_place_free() returns trigger language plpgsql as $$
    begin
      new.remaining = greatest(new.remaining, 1);
      return new;
    end $$;
    create trigger keep_place_free before update on slots
      for each row when (not new.stopped) execute function keep_place_free()`,

  'job-retries': `
    create function delete_failed_job() returns trigger language plpgsql as $$
    begin
      delete from pending_jobs where kind = new.kind and subject_id = new.subject_id;
      return null;
    end $$;
    create trigger delete_failed_job after update on pending_jobs
      for each row when (new.failures > 0) execute function delete_failed_job()`,
};
