import {sql, type Kysely} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table installation (
      only_row boolean primary key default true check (only_row),
      key_fingerprint bytea not null
    );

    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      password_hash text,
      language text not null,
      distance_unit text not null,
      time_zone text not null,
      event_seq bigint not null default 0,
      created_at timestamptz not null default now()
    );

    create table phones (
      id uuid primary key default gen_random_uuid(),
      account_id uuid not null references accounts on delete cascade,
      install_id text not null,
      name text not null,
      platform text not null,
      unique (account_id, install_id)
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      phone_id uuid not null unique references phones on delete cascade,
      token_hash bytea not null unique,
      expires_at timestamptz not null
    );

    create table sign_in_mails (
      token_hash bytea primary key,
      email text not null,
      code_hash bytea not null,
      tries integer not null default 0,
      expires_at timestamptz not null
    );
    create index on sign_in_mails (email);

    create table counters (
      key bytea primary key,
      count integer not null,
      expires_at timestamptz not null
    );

    create table units (
      serial text primary key,
      sealed_secrets bytea not null,
      epoch integer not null default 1,
      config_version integer not null default 0,
      sealed_config bytea not null,
      wrong_codes integer not null default 0,
      pairing_locked_until timestamptz,
      created_at timestamptz not null default now()
    );

    create table pairing_challenges (
      challenge text primary key,
      account_id uuid not null references accounts on delete cascade,
      serial text not null references units,
      expires_at timestamptz not null
    );

    create table vehicles (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references accounts,
      unit_serial text not null unique references units,
      first_config_version integer not null,
      nickname text not null,
      plate text,
      sos_phone text,
      sms_warn_phone text,
      speed_limit_kmh smallint not null,
      proximity_enabled boolean not null,
      unlock_rssi smallint not null,
      lock_rssi smallint not null,
      alerts jsonb not null,
      setup_done boolean not null default false,
      service_until timestamptz,
      created_at timestamptz not null default now()
    );
    create index on vehicles (owner_id);

    create table vehicle_keys (
      vehicle_id uuid not null references vehicles on delete cascade,
      phone_id uuid not null references phones,
      key_id text not null,
      paired_at timestamptz not null default now(),
      last_used_at timestamptz,
      revoked_in_version integer,
      primary key (vehicle_id, key_id),
      unique (phone_id, vehicle_id)
    );
  `.execute(db);
}
