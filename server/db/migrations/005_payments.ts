import type {Knex} from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    create table payments (
      id uuid primary key,
      sequence bigint generated always as identity,
      user_id uuid references users on delete set null,
      purpose text not null,
      ref_id uuid not null,
      subject_key text not null,
      amount_fen bigint not null check (amount_fen > 0),
      status text not null check (status in ('created', 'paid', 'failed', 'refunded', 'closed')),
      refund_pending boolean not null default false,
      close_requested boolean not null default false,
      is_retryable boolean not null default false,
      title jsonb,
      detail jsonb,
      cashier_url text not null,
      created_at timestamptz not null,
      expires_at timestamptz not null,
      paid_at timestamptz,
      refunded_at timestamptz,
      check ((paid_at is not null) = (status in ('paid', 'refunded'))),
      check (status = 'paid' or not refund_pending)
    );
    -- The null tests keep lookups by id off these indexes, which the statistics show as empty before a rush.
    create unique index one_payment_in_progress on payments (purpose, subject_key)
      where status = 'created' and subject_key is not null;
    create index on payments (user_id, sequence);
    create index on payments (ref_id) where is_retryable;
    create index on payments (expires_at)
      where (status = 'created' or is_retryable) and expires_at is not null;
    create index on payments (paid_at);
    create index on payments (refunded_at) where refunded_at is not null;

    create table reconciliations (
      statement_date date primary key,
      completed_at timestamptz,
      charged_fen bigint not null default 0,
      refunded_fen bigint not null default 0
    );

    create table reconciliation_discrepancies (
      statement_date date not null references reconciliations,
      order_no text not null,
      kind text not null,
      bank_fen bigint not null,
      ledger_fen bigint not null,
      is_repaired boolean not null,
      primary key (statement_date, order_no, kind)
    );
  `);

export const down = (db: Knex) =>
  db.raw('drop table reconciliation_discrepancies, reconciliations, payments');
