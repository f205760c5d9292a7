import type {Knex} from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    create table consents (
      sequence bigint generated always as identity primary key,
      user_id uuid not null references users on delete cascade,
      kind text not null,
      given_at timestamptz not null,
      withdrawn_at timestamptz
    );
    create index on consents (user_id, kind);

    create table access_log (
      sequence bigint generated always as identity primary key,
      user_id uuid not null references users on delete cascade,
      kind text not null,
      description jsonb not null,
      at timestamptz not null
    );
    create index on access_log (user_id, sequence);
  `);

export const down = (db: Knex) => db.raw('drop table access_log, consents');
