import type {OwnerCheck, OwnerCheckResult} from '../../src/services/OwnerCheck';
import type {Observable} from '../standins/Observable';
import {Prompts} from './Prompts';

type Wording = Parameters<OwnerCheck['confirm']>[0];

export class FakeOwnerCheck implements OwnerCheck {
  readonly prompts = new Prompts<Wording>();

  constructor(private readonly screenLock: Observable<boolean>) {}

  async confirm(wording: Wording): Promise<OwnerCheckResult> {
    if (!this.screenLock.get()) {
      return 'no_screen_lock';
    }
    return (await this.prompts.ask(wording)) ? 'confirmed' : 'cancelled';
  }
}
