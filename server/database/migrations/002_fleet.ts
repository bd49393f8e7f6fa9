import {sql, type Kysely} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table unit_links (
      serial text primary key references units on delete cascade,
      link_no integer not null,
      node integer
    );

    -- Half-empty pages let a state be rewritten in place, with no index entry.
    create table vehicle_states (
      vehicle_id uuid primary key references vehicles on delete cascade,
      epoch integer not null,
      seq bigint not null,
      state json not null
    ) with (fillfactor = 50);

    create table commands (
      vehicle_id uuid not null references vehicles on delete cascade,
      id text not null,
      type text not null,
      status text not null,
      error text,
      created_at timestamptz not null,
      expires_at timestamptz not null,
      ack_at timestamptz,
      primary key (vehicle_id, id)
    );
    create index on commands (created_at);

    create table events (
      id uuid primary key default gen_random_uuid(),
      vehicle_id uuid not null references vehicles on delete cascade,
      source text not null,
      seq bigint not null,
      type text not null,
      routine boolean not null,
      at timestamptz not null,
      lat double precision,
      lon double precision,
      value double precision,
      read boolean not null,
      unique (vehicle_id, source)
    );
    create index on events (vehicle_id, at, seq);
    create index on events (vehicle_id, routine, at, seq);
    create index on events (vehicle_id, seq) where not read;
    create index on events (at);

    -- Ids may wrap around: a trip is deleted long before its id comes up again.
    create table trips (
      id integer generated always as identity (cycle) primary key,
      vehicle_id uuid not null references vehicles on delete cascade,
      epoch integer not null,
      start_seq integer not null,
      start_at timestamptz not null,
      end_at timestamptz,
      distance_m integer not null,
      max_speed_kmh double precision not null,
      start_address text,
      end_address text,
      lookup_at timestamptz,
      unique (vehicle_id, epoch, start_seq)
    );
    create index on trips (vehicle_id, start_at, id);
    create index on trips (vehicle_id) where end_at is null;
    create index on trips (lookup_at) where lookup_at is not null;
    create index on trips (start_at);

    -- By far the largest table. These columns, in this order, fill 32 bytes.
    create table trip_points (
      at_ms bigint not null,
      trip_id integer not null references trips on delete cascade,
      seq integer not null,
      lat_e7 integer not null,
      lon_e7 integer not null,
      distance_m integer not null,
      speed_e1 smallint not null,
      limit_kmh smallint not null,
      primary key (trip_id, seq)
    );
  `.execute(db);
}
