import type {Knex} from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    create table pending_jobs (
      kind text not null,
      subject_id text not null,
      due_at timestamptz not null,
      leased_until timestamptz not null default '-infinity',
      revision integer not null default 1,
      failures integer not null default 0,
      last_failure text,
      enqueued_at timestamptz not null default now(),
      primary key (kind, subject_id)
    );
    create index on pending_jobs (kind, due_at);

    create function enqueue_job(kind text, subject_id text, due_at timestamptz default null)
    returns void language plpgsql as $$
    begin
      insert into pending_jobs as existing (kind, subject_id, due_at)
      values ($1, $2, coalesce($3, '-infinity'))
      on conflict on constraint pending_jobs_pkey do update
      set revision = existing.revision + 1, due_at = least(existing.due_at, excluded.due_at);
      if $3 is null then
        perform graphile_worker.add_job('dispatch', to_json($1));
      end if;
    end $$;

    create table idempotency_keys (
      request_id uuid primary key,
      user_id uuid,
      claimed_at timestamptz not null,
      response_encrypted bytea
    );
    create index on idempotency_keys (user_id);
    create index on idempotency_keys (claimed_at);

    create table rate_limits (
      key bytea primary key,
      request_count integer not null,
      resets_at timestamptz not null
    );

    create table key_check (
      id integer primary key default 1 check (id = 1),
      value_hash bytea not null,
      value_encrypted bytea not null
    );
  `);

export const down = (db: Knex) =>
  db.raw(`
    drop table key_check, rate_limits, idempotency_keys, pending_jobs;
    drop function enqueue_job;
  `);
