import type {Knex} from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    create table hospitals (
      id text primary key,
      name jsonb not null,
      grade text not null,
      district jsonb not null,
      address jsonb not null,
      phone text not null,
      revision bigint not null
    );

    create table departments (
      id uuid primary key,
      hospital_id text not null references hospitals,
      name jsonb not null,
      location jsonb,
      min_age integer,
      max_age integer,
      position integer not null,
      listed boolean not null
    );
    create index on departments (hospital_id);

    create table doctors (
      id uuid primary key,
      department_id uuid not null references departments,
      name jsonb not null,
      title jsonb not null,
      specialty jsonb,
      position integer not null,
      listed boolean not null
    );
    create index on doctors (department_id);

    create table slots (
      id uuid primary key,
      code text not null,
      hospital_id text not null references hospitals,
      department_id uuid not null references departments,
      doctor_id uuid not null references doctors,
      date date not null,
      period text not null check (period in ('am', 'pm')),
      starts_at timestamptz not null,
      ends_at timestamptz not null,
      fee_fen bigint not null check (fee_fen >= 0),
      capacity integer not null,
      -- Holds, bookings, reported visits and waitlist offers.
      taken integer not null default 0 check (taken >= 0),
      remaining integer not null constraint never_oversold check (remaining >= 0),
      listed boolean not null,
      stopped boolean not null default false,
      revision bigint not null
    ) with (fillfactor = 70);
    create index on slots (department_id, date);
    create index on slots (hospital_id, date);
    create index on slots (starts_at, id);

    create view slot_details as
      select slots.id as slot_id, slots.hospital_id, slots.department_id, doctor_id,
        date, period, starts_at, ends_at, fee_fen as slot_fee_fen, remaining, slots.listed,
        departments.name as department, location, min_age, max_age,
        doctors.name as doctor, doctors.title as doctor_title, doctors.position as doctor_position
      from slots
      join departments on departments.id = slots.department_id
      join doctors on doctors.id = doctor_id;

    create table patients (
      id uuid primary key,
      sequence bigint generated always as identity,
      user_id uuid not null references users on delete cascade,
      name text not null,
      id_hash bytea not null,
      id_encrypted bytea not null,
      birth_date date not null,
      relation text not null,
      removed boolean not null default false,
      blocked boolean not null default false,
      unique (user_id, id_hash)
    );
    create index on patients (id_hash);

    create table appointments (
      id uuid primary key,
      sequence bigint generated always as identity,
      user_id uuid not null,
      patient_id uuid not null references patients on delete cascade,
      person_hash bytea not null,
      slot_id uuid not null references slots,
      department_id uuid not null,
      date date not null,
      seat smallint check (seat between 1 and 3),
      status text not null check (status in
        ('pending_payment', 'booked', 'cancelled', 'attended', 'missed', 'expired')),
      fee_fen bigint not null,
      payment_id uuid references payments,
      cancelled_by_hospital boolean not null default false,
      revision integer not null default 1,
      created_at timestamptz not null,
      hold_expires_at timestamptz not null,
      check (seat is null or status in ('pending_payment', 'booked'))
    );
    -- Its (department_id, date) prefix also finds a slot's appointments, which saves an index write.
    create unique index one_per_department_and_day on appointments (department_id, date, person_hash)
      where status in ('pending_payment', 'booked', 'attended');
    create unique index one_per_seat on appointments (person_hash, seat) where seat is not null;
    create index on appointments (patient_id);
    -- The null test keeps lookups by id off this index, which the statistics show as empty before a rush.
    create index on appointments (hold_expires_at)
      where status = 'pending_payment' and hold_expires_at is not null;

    -- Open entries only. A row changes only while its slot row is locked.
    create table waitlist_entries (
      id uuid primary key default gen_random_uuid(),
      sequence bigint generated always as identity,
      user_id uuid not null,
      patient_id uuid not null references patients on delete cascade,
      person_hash bytea not null,
      slot_id uuid not null references slots,
      status text not null check (status in ('waiting', 'offered')),
      expires_at timestamptz not null,
      unique (person_hash, slot_id)
    );
    create index on waitlist_entries (slot_id, status, sequence);
    create index on waitlist_entries (patient_id);
    create index on waitlist_entries (expires_at);

    create table daily_booking_counts (
      user_id uuid not null references users on delete cascade,
      date date not null,
      expired_hold_count integer not null,
      limit_error_count integer not null,
      primary key (user_id, date)
    );
  `);

export const down = (db: Knex) =>
  db.raw(`
    drop view slot_details;
    drop table daily_booking_counts, waitlist_entries, appointments, patients,
      slots, doctors, departments, hospitals;
  `);
