import type {Knex} from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    create table users (
      id uuid primary key default gen_random_uuid(),
      phone text unique,
      dormant_phone_hash bytea,
      language text not null,
      withdrawn_consents text[] not null default '{}',
      real_name text,
      id_hash bytea unique,
      id_encrypted bytea,
      verified_at timestamptz,
      signed_in_at timestamptz not null,
      created_at timestamptz not null,
      check (num_nulls(real_name, id_hash, id_encrypted, verified_at) in (0, 4))
    );

    create table sessions (
      token_hash bytea primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);
    create index on sessions (expires_at);

    create table one_time_codes (
      id bigint generated always as identity primary key,
      recipient_hash bytea not null,
      requester text not null,
      code_hash bytea not null,
      attempt_count integer not null default 0,
      used boolean not null default false,
      sent_at timestamptz not null
    );
    create index on one_time_codes (recipient_hash, id);

    create table identity_checks (
      id uuid primary key,
      sequence bigint generated always as identity,
      user_id uuid not null references users on delete cascade,
      phone_hash bytea not null,
      full_name text not null,
      id_hash bytea not null,
      id_encrypted bytea not null,
      state text not null check (state in ('open', 'passed', 'failed', 'moving', 'cancelled')),
      failure text,
      opened_at timestamptz not null,
      moves_at timestamptz,
      owner_warned boolean not null default false
    );
    create index on identity_checks (user_id, sequence);
    create index on identity_checks (id_hash);
    create index on identity_checks (opened_at);

    create table verification_failures (
      check_id uuid primary key,
      phone_hash bytea not null,
      failed_at timestamptz not null
    );
    create index on verification_failures (phone_hash);
  `);

export const down = (db: Knex) =>
  db.raw(
    'drop table verification_failures, identity_checks, one_time_codes, sessions, users',
  );
