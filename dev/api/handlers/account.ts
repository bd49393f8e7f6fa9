import {refuse, type Backend, type Handlers} from '../backend';
import {tellAccount} from '../feeds';
import {asUser, vehiclesOf} from '../lookups';
import {requireProof} from '../proofs';
import type {AccountRow, PhoneRow} from '../tables';
import {removeVehicle, revokeKeys, vehicleChanged} from '../units';

function dismissPhone(backend: Backend, phone: PhoneRow) {
  phone.token = null;
  for (const vehicle of vehiclesOf(backend, phone.accountId)) {
    revokeKeys(backend, vehicle, key => key.phoneId === phone.id);
  }
  return {};
}

function accountChanged(backend: Backend, account: AccountRow) {
  tellAccount(backend, account.user.id, {subject: 'account', vehicleId: null});
  return asUser(account);
}

const phonesOf = ({tables}: Backend, {user}: AccountRow) =>
  tables.phones.filter(phone => phone.accountId === user.id);

export const accountHandlers = {
  readAccount: (_backend, _input, {account}) => asUser(account),

  savePreferences(backend, preferences, {account}) {
    Object.assign(account.user, preferences);
    for (const vehicle of vehiclesOf(backend, account.user.id)) {
      vehicleChanged(backend, vehicle);
    }
    return accountChanged(backend, account);
  },

  setPassword(backend, {password}, {account, phone}) {
    account.password = password;
    for (const other of phonesOf(backend, account)) {
      other.expired = other !== phone;
    }
    return accountChanged(backend, account);
  },

  signOut: (backend, _input, {phone}) => dismissPhone(backend, phone),

  removePhone: (backend, {phoneId}, {account}) =>
    dismissPhone(
      backend,
      phonesOf(backend, account).find(({id}) => id === phoneId) ??
        refuse('not_found'),
    ),

  deleteAccount(backend, {proofs}, {account}) {
    const {tables} = backend;
    const {id} = account.user;
    const vehicles = vehiclesOf(backend, id);
    for (const vehicle of vehicles) {
      const {proof} =
        proofs.find(({vehicleId}) => vehicleId === vehicle.facts.id) ??
        refuse('key_required');
      requireProof(backend, vehicle, 'unpair', proof);
    }
    vehicles.forEach(vehicle => removeVehicle(backend, vehicle));
    tables.phones = tables.phones.filter(phone => phone.accountId !== id);
    tables.accounts = tables.accounts.filter(other => other !== account);
    return {};
  },
} satisfies Partial<Handlers>;
