import type {Knex} from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    create table catalogue_revision (revision bigint primary key);
    insert into catalogue_revision values (0);

    -- A version is immutable. Its position is null once it is replaced or unpublished.
    create table matter_versions (
      id uuid primary key,
      matter_id text not null,
      position integer,
      definition jsonb not null
    );
    create unique index on matter_versions (matter_id) where position is not null;

    create table applications (
      id uuid primary key,
      sequence bigint generated always as identity,
      user_id uuid not null references users on delete cascade,
      matter_id text not null,
      matter_version_id uuid not null references matter_versions,
      status text not null check (status in (
        'draft', 'submitted', 'accepted', 'supplement_requested', 'approved', 'rejected', 'withdrawn')),
      answers_encrypted bytea not null,
      timeline_encrypted bytea not null,
      applicant_encrypted bytea,
      delivered_round integer not null default 0,
      fee_unpaid boolean not null default false,
      fee_report_pending boolean not null default false,
      payment_id uuid references payments,
      -- The resident's latest submit, supplement or withdraw request.
      last_request_id uuid,
      updated_at timestamptz not null,
      check ((applicant_encrypted is null) = (status = 'draft'))
    );
    create index on applications (user_id, sequence);

    create table attachments (
      id uuid primary key,
      sequence bigint generated always as identity,
      application_id uuid not null references applications on delete cascade,
      material_id text not null,
      size_bytes integer not null,
      submitted boolean not null default false,
      delivered boolean not null default false,
      expires_at timestamptz,
      image_encrypted bytea not null,
      thumbnail_encrypted bytea not null
    );
    -- Ciphertext does not compress.
    alter table attachments
      alter image_encrypted set storage external,
      alter thumbnail_encrypted set storage external;
    create index on attachments (application_id);
    create index on attachments (expires_at) where expires_at is not null;
  `);

export const down = (db: Knex) =>
  db.raw(
    'drop table attachments, applications, matter_versions, catalogue_revision',
  );
