/**
 * The production entry has only the system clock. To reach a deadline that is minutes or hours away,
 * the soak brings it forward in its temporary database. It changes no status and creates no job.
 */
export const createDeadlines = ({runSql}) => ({
  /** Call it before the hold has a payment, so that the bank's order gets the same deadline. */
  shortenHold: (id, remainingMilliseconds) =>
    runSql('update appointments set hold_expires_at = $2 where id = $1', [
      id,
      new Date(Date.now() + remainingMilliseconds),
    ]),

  expireWaitlistEntry: id =>
    runSql('update waitlist_entries set expires_at = now() where id = $1', [
      id,
    ]),

  /** Call it only while no process runs, so that every lease and claim belongs to a dead process. */
  expireLeases: () =>
    runSql(`
      update pending_jobs set leased_until = '-infinity';
      update pending_jobs set due_at = now() where failures > 0;
      update idempotency_keys set claimed_at = claimed_at - interval '1 minute'
        where response_encrypted is null`),

  /** One statement for each table, so that the soak cannot deadlock with the server. */
  async expireHoldsAndPolls() {
    await runSql(`
      update appointments set hold_expires_at = now()
      where status = 'pending_payment' and hold_expires_at > now()`);
    await runSql(
      'update payments set expires_at = now() where paid_at is null and expires_at > now()',
    );
    await runSql(
      "update pending_jobs set due_at = now() where subject_id <> '' and due_at > now()",
    );
  },
});
