import type {Knex} from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    create table bill_accounts (
      id uuid primary key default gen_random_uuid(),
      sequence bigint generated always as identity,
      user_id uuid not null references users on delete cascade,
      type text not null check (type in ('water', 'gas', 'cable', 'mobile')),
      account_hash bytea not null,
      account_no_encrypted bytea not null,
      label text not null,
      unique (user_id, account_hash)
    );

    create table bill_payments (
      payment_id uuid primary key references payments,
      user_id uuid not null references users on delete cascade,
      type text not null,
      account_hash bytea not null,
      account_no_encrypted bytea not null,
      account_version integer not null,
      credit_status text check (credit_status in ('pending', 'credited', 'rejected')),
      credited_at timestamptz
    );
    create unique index one_credit_per_account_version on bill_payments (account_hash, account_version)
      where credit_status in ('pending', 'credited');
    create index on bill_payments (user_id);
  `);

export const down = (db: Knex) =>
  db.raw('drop table bill_payments, bill_accounts');
