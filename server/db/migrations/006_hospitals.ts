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
      taken integer not null default 0 check (taken >= 0),
      remaining integer not null constraint never_oversold check (remaining >= 0),
      listed boolean not null,
      revision bigint not null
    ) with (fillfactor = 70);
    create index on slots (department_id, date);
    create index on slots (hospital_id, date);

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
      check_in_code text not null,
      created_at timestamptz not null,
      hold_expires_at timestamptz not null,
      check (seat is null or status in ('pending_payment', 'booked'))
    );
    create unique index one_per_department_and_day on appointments (person_hash, department_id, date)
      where status in ('pending_payment', 'booked', 'attended');
    create unique index one_per_seat on appointments (person_hash, seat) where seat is not null;
    create index on appointments (patient_id);
    create index on appointments (slot_id) where status in ('pending_payment', 'booked');
    create index on appointments (hold_expires_at) where status = 'pending_payment';

    create table booking_strikes (
      user_id uuid not null references users on delete cascade,
      date date not null,
      lapses integer not null,
      refusals integer not null,
      primary key (user_id, date)
    );
  `);

export const down = (db: Knex) =>
  db.raw(`
    drop view slot_details;
    drop table booking_strikes, appointments, patients, slots, doctors, departments, hospitals;
  `);
