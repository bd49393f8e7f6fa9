import {Controller} from './Controller';
import type {Hardware} from './Hardware';
import {PhoneLink} from './links/PhoneLink';
import {ServerLink} from './links/ServerLink';
import {checkFormat} from './storage/Durable';

/** Runs the controller until the power goes. It has no orderly stop, because a car gives it none. */
export function startUnit(hardware: Hardware): void {
  checkFormat(hardware.flash);
  const controller = new Controller(hardware);
  hardware.bluetooth.listen(phone => new PhoneLink(controller, phone));
  new ServerLink(controller).connect();
}
