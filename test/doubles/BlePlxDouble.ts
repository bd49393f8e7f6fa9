import {fromBase64, GATT, toBase64, type Clock} from '@fobless/protocol';
import {BleUnit, type Pending} from './BleUnit';
import {EmitterDouble, type System} from './system';

const CANCELLED = 2;
const POWERED_OFF = 102;
const DISCONNECTED = 201;
const ALREADY_CONNECTED = 203;
const NOT_FOUND = 204;
const NOT_CONNECTED = 205;
const NO_CHARACTERISTIC = 404;

const OPERATION_MS = 30;
const DIRECT_CONNECT_MS = 100;
const AUTO_CONNECT_MS = 20_000;

const failure = (errorCode: number, reason?: string) =>
  new Error(JSON.stringify({errorCode, reason}));

/**
 * The native half of react-native-ble-plx 3.5.1: BleModule.java, and
 * BleModule.swift of MultiplatformBleAdapter 0.2.0.
 */
export class BlePlxDouble extends EmitterDouble {
  readonly ScanEvent = 'ScanEvent';
  readonly ReadEvent = 'ReadEvent';
  readonly StateChangeEvent = 'StateChangeEvent';
  readonly RestoreStateEvent = 'RestoreStateEvent';
  readonly DisconnectionEvent = 'DisconnectionEvent';

  restoreIdentifier?: string | null;
  scan: {uuids: string[]; options: any; ignored: boolean} | null = null;
  readonly scanStarts: number[] = [];
  rssiMs = OPERATION_MS;
  private power = 'PoweredOn';
  private readonly units: BleUnit[] = [];

  constructor(
    private readonly system: System,
    private readonly clock: Clock,
  ) {
    super();
  }

  // The world's side.

  addUnit(serial: string) {
    const unit = new BleUnit(serial, `address-${this.units.length}`);
    this.units.push(unit);
    return unit;
  }

  setPower(state: string) {
    this.power = state;
    if (state !== 'PoweredOn') {
      this.failScan(POWERED_OFF);
      this.units.forEach(unit => this.disconnect(unit, failure(POWERED_OFF)));
    }
    this.emit(this.StateChangeEvent, state);
  }

  arrive(unit: BleUnit) {
    unit.inRange = true;
    this.progress(unit);
  }

  leave(unit: BleUnit) {
    unit.inRange = false;
    this.disconnect(unit, failure(DISCONNECTED));
  }

  advertise() {
    for (const {id, serial, named, rssi, inRange, connected} of this.units) {
      if (inRange && !connected && this.scan && !this.scan.ignored) {
        const localName = named ? serial : null;
        this.emit(this.ScanEvent, [null, {id, localName, rssi}]);
      }
    }
  }

  notify({monitor}: BleUnit, bytes: number[]) {
    if (monitor) {
      const value = toBase64(Uint8Array.from(bytes));
      this.emit(this.ReadEvent, [null, {value}, monitor.transactionId]);
    }
  }

  failScan(errorCode: number) {
    if (this.scan) {
      this.scan = null;
      this.emit(this.ScanEvent, [failure(errorCode).message, null]);
    }
  }

  /** iOS keeps the links of an app that asked for restoration, though not its monitors. */
  endProcess() {
    this.scan = null;
    for (const unit of this.units) {
      unit.connected &&= this.system === 'ios' && !!this.restoreIdentifier;
      Object.assign(unit, {request: null, monitor: null, discovered: false});
    }
  }

  // The library's side.

  createClient(restoreIdentifier: string | null) {
    this.restoreIdentifier = restoreIdentifier;
    if (this.system === 'ios') {
      const {power} = this;
      this.power = 'Unknown';
      const restored = this.units.filter(unit => unit.connected);
      this.emit(
        this.RestoreStateEvent,
        restored.length > 0
          ? {connectedPeripherals: restored.map(({id}) => ({id}))}
          : null,
      );
      this.clock.after(OPERATION_MS, () => this.setPower(power));
    }
  }

  state = async () => this.power;

  startDeviceScan(uuids: string[], options: object) {
    const now = this.clock.uptime();
    const recent = this.scanStarts.filter(at => now - at < 30_000);
    const ignored = this.system === 'android' && recent.length >= 5;
    this.scanStarts.push(now);
    this.scan = {uuids, options, ignored};
    if (this.power !== 'PoweredOn') {
      this.failScan(POWERED_OFF);
    }
  }

  stopDeviceScan() {
    this.scan = null;
  }

  isDeviceConnected = async (id: string) => this.unitAt(id).connected;

  async connectToDevice(id: string, options: {timeout?: number}) {
    const unit = this.unitAt(id);
    if (this.power !== 'PoweredOn') {
      throw failure(POWERED_OFF);
    }
    if (this.system === 'android' && (unit.connected || unit.request)) {
      throw failure(ALREADY_CONNECTED);
    }
    if (unit.connected) {
      return {id};
    }
    unit.tries += 1;
    return new Promise((resolve, reject) => {
      const giveUp = () => this.disconnect(unit, failure(CANCELLED));
      const {timeout} = options;
      const cancel = timeout ? [this.clock.after(timeout, giveUp)] : [];
      unit.request = {resolve, reject, options, cancel};
      this.progress(unit);
    });
  }

  async cancelDeviceConnection(id: string) {
    const unit = this.unitAt(id);
    const {connected, request} = unit;
    this.disconnect(unit, failure(CANCELLED));
    if (!connected && this.system === 'ios') {
      throw failure(CANCELLED);
    }
    if (!connected && !request) {
      throw failure(NOT_CONNECTED);
    }
    return {id};
  }

  discoverAllServicesAndCharacteristicsForDevice = (id: string) =>
    this.operate(id, OPERATION_MS, unit => {
      unit.discovered = unit.hasService;
    });

  servicesForDevice = async () => [];

  readRSSIForDevice = (id: string) =>
    this.operate(id, this.rssiMs, ({rssi}) => ({rssi}));

  async writeCharacteristicForDevice(
    id: string,
    service: string,
    characteristic: string,
    value: string,
  ) {
    this.find(id, service, characteristic === GATT.toUnit);
    return this.operate(id, OPERATION_MS, unit => {
      unit.received.push([...fromBase64(value)]);
    });
  }

  async monitorCharacteristicForDevice(
    id: string,
    service: string,
    characteristic: string,
    transactionId: string,
  ) {
    const unit = this.find(id, service, characteristic === GATT.toPhone);
    return new Promise((resolve, reject) => {
      unit.monitor = {resolve, reject, transactionId};
    });
  }

  cancelTransaction(transactionId: string) {
    for (const unit of this.units) {
      if (unit.monitor?.transactionId === transactionId) {
        unit.monitor.reject(failure(CANCELLED));
        unit.monitor = null;
      }
    }
  }

  private unitAt(address: string) {
    const unit = this.units.find(({id}) => id === address);
    if (!unit) {
      throw failure(NOT_FOUND);
    }
    return unit;
  }

  private find(id: string, service: string, rightCharacteristic: boolean) {
    const unit = this.unitAt(id);
    if (!unit.discovered || service !== GATT.service || !rightCharacteristic) {
      throw failure(unit.connected ? NO_CHARACTERISTIC : NOT_CONNECTED);
    }
    return unit;
  }

  private progress(unit: BleUnit) {
    const {request} = unit;
    if (!request || !unit.inRange) {
      return;
    }
    const slow = this.system === 'android' && request.options.autoConnect;
    const finish = () => {
      if (unit.refusals > 0) {
        unit.refusals -= 1;
        return this.disconnect(unit, failure(DISCONNECTED, 'status 133'));
      }
      request.cancel.forEach(cancel => cancel());
      Object.assign(unit, {request: null, connected: true});
      request.resolve({id: unit.id});
    };
    request.cancel.push(
      this.clock.after(slow ? AUTO_CONNECT_MS : DIRECT_CONNECT_MS, finish),
    );
  }

  private async operate(id: string, ms: number, act: (unit: BleUnit) => any) {
    const unit = this.unitAt(id);
    if (this.system === 'android' && unit.operations.size > 0) {
      this.disconnect(unit, failure(DISCONNECTED, 'status 133'));
    }
    if (!unit.connected) {
      throw failure(NOT_CONNECTED);
    }
    return new Promise((resolve, reject) => {
      const operation: Pending = {resolve, reject};
      unit.operations.add(operation);
      this.clock.after(ms, () => {
        if (unit.operations.delete(operation)) {
          resolve({id, ...act(unit)});
        }
      });
    });
  }

  private disconnect(unit: BleUnit, error: Error) {
    const {request, monitor, operations} = unit;
    if (!unit.connected && !request) {
      return;
    }
    request?.cancel.forEach(cancel => cancel());
    [request, monitor, ...operations].forEach(call => call?.reject(error));
    operations.clear();
    Object.assign(unit, {connected: false, discovered: false});
    Object.assign(unit, {request: null, monitor: null});
    this.emit(this.DisconnectionEvent, [null, {id: unit.id}]);
  }
}
