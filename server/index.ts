export {createAccount} from './accounts/accounts';
export {expireSessions} from './accounts/phones';
export {closeContext, openContext, type Context} from './context';
export {migrate} from './database/migrate';
export {startServer, type Server} from './server';
export {readSettings} from './settings/settings';
export type {FactoryUnit} from './units/factorySecrets';
export {mintUnits} from './units/mintUnits';
export {freeUnit} from './vehicles/unpair';
