import type {Knex} from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    create table vehicles (
      id uuid primary key default gen_random_uuid(),
      sequence bigint generated always as identity,
      user_id uuid not null references users on delete cascade,
      plate text not null,
      vin_encrypted bytea not null,
      unique (user_id, plate)
    );
  `);

export const down = (db: Knex) => db.raw('drop table vehicles');
