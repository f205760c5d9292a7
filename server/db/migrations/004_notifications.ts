import type {Knex} from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      sequence bigint generated always as identity,
      user_id uuid not null references users on delete cascade,
      kind text not null,
      title jsonb not null,
      body jsonb not null,
      subject jsonb not null,
      read boolean not null default false,
      delivered boolean not null default false,
      created_at timestamptz not null
    );
    create index on notifications (user_id, sequence);
    create index on notifications (user_id) where not read;
  `);

export const down = (db: Knex) => db.raw('drop table notifications');
