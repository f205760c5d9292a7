import type {Knex} from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    create table owed_work (
      kind text not null,
      subject_id text not null,
      due_at timestamptz not null,
      leased_until timestamptz not null default '-infinity',
      revision integer not null default 1,
      failures integer not null default 0,
      last_failure text,
      primary key (kind, subject_id)
    );
    create index on owed_work (kind, due_at);

    create function owe(kind text, subject_id text, due_at timestamptz default null)
    returns void language plpgsql as $$
    begin
      insert into owed_work as owed (kind, subject_id, due_at)
      values ($1, $2, coalesce($3, '-infinity'))
      on conflict on constraint owed_work_pkey do update
      set revision = owed.revision + 1, due_at = least(owed.due_at, excluded.due_at);
      if $3 is null then
        perform graphile_worker.add_job($1, to_json($2), max_attempts => 1);
      end if;
    end $$;

    create table first_replies (
      request_id uuid primary key,
      user_id uuid not null,
      claimed_at timestamptz not null,
      reply_sealed bytea
    );
    create index on first_replies (user_id);
    create index on first_replies (claimed_at);

    create table allowances (
      key bytea primary key,
      spent integer not null,
      resets_at timestamptz not null
    );
  `);

export const down = (db: Knex) =>
  db.raw(`
    drop table allowances, first_replies, owed_work;
    drop function owe;
  `);
