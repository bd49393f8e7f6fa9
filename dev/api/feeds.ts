import type {Change} from '@fobless/protocol';
import type {LiveConnection} from '../../platform/cloud/Transport';
import type {LiveHandlers} from '../../src/services/LiveFeed';
import type {Backend, Feed} from './backend';
import {asStatus, phoneByToken, vehiclesOf} from './lookups';
import type {VehicleRow} from './tables';

export function tellAccount(
  {feeds}: Backend,
  accountId: string,
  change: Change,
): void {
  for (const feed of feeds) {
    if (feed.accountId === accountId) {
      feed.tell(phone => phone.onChange(change));
    }
  }
}

export const tellOwner = (
  backend: Backend,
  {facts}: VehicleRow,
  subject: Change['subject'],
): void => tellAccount(backend, facts.ownerId, {subject, vehicleId: facts.id});

export function tellStatus(
  backend: Backend,
  vehicle: VehicleRow,
  feeds: Iterable<Feed> = backend.feeds,
): void {
  for (const feed of feeds) {
    if (feed.watched.includes(vehicle.facts.id)) {
      const status = structuredClone(asStatus(backend, vehicle));
      feed.tell(phone => phone.onStatus(status));
    }
  }
}

export function closeExpiredFeeds(backend: Backend): void {
  for (const feed of backend.feeds) {
    const phone = phoneByToken(backend, feed.token);
    if (!phone || phone.expired) {
      backend.feeds.delete(feed);
      feed.tell(handlers => handlers.onSessionExpired());
    }
  }
}

export function openFeed(
  backend: Backend,
  token: string,
  handlers: LiveHandlers,
): LiveConnection {
  const phone = phoneByToken(backend, token);
  let open = true;
  const feed: Feed = {
    token,
    accountId: phone?.accountId ?? '',
    watched: [],
    tell: news => queueMicrotask(() => open && news(handlers)),
  };
  backend.feeds.add(feed);
  closeExpiredFeeds(backend);
  if (backend.feeds.has(feed)) {
    feed.tell(() => handlers.onConnection(true));
  }
  return {
    watch(vehicleIds) {
      const vehicles = vehiclesOf(backend, feed.accountId).filter(({facts}) =>
        vehicleIds.includes(facts.id),
      );
      feed.watched = vehicles.map(({facts}) => facts.id);
      vehicles.forEach(vehicle => tellStatus(backend, vehicle, [feed]));
    },
    close() {
      open = false;
      backend.feeds.delete(feed);
    },
  };
}
