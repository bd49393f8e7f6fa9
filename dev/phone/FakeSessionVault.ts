import type {SessionVault} from '../../src/services/SessionVault';
import type {Observable} from '../standins/Observable';

export class FakeSessionVault implements SessionVault {
  /** This many of the next calls fail, as a keychain's can while the phone starts. */
  failures = 0;

  constructor(readonly token: Observable<string | null>) {}

  async read(): Promise<string | null> {
    return this.open().get();
  }

  async save(token: string): Promise<void> {
    this.open().set(token);
  }

  async remove(): Promise<void> {
    this.open().set(null);
  }

  private open(): Observable<string | null> {
    if (this.failures > 0) {
      this.failures -= 1;
      throw new Error('The keychain is not available.');
    }
    return this.token;
  }
}
