import type {Knex} from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    create table email_addresses (
      user_id uuid primary key references users on delete cascade,
      address_encrypted bytea not null,
      confirmed_at timestamptz not null
    );
  `);

export const down = (db: Knex) => db.raw('drop table email_addresses');
