import type { Connectivity } from '@/services/connectivity';
import type { Unsubscribe } from '@/services/subscription';

export class FakeConnectivity implements Connectivity {
  #isOffline = false;
  #listeners = new Set<(isOffline: boolean) => void>();

  get isOffline(): boolean {
    return this.#isOffline;
  }

  set isOffline(isOffline: boolean) {
    this.#isOffline = isOffline;
    this.#listeners.forEach((listener) => listener(isOffline));
  }

  async checkIsOffline(): Promise<boolean> {
    return this.#isOffline;
  }

  onChange(listener: (isOffline: boolean) => void): Unsubscribe {
    this.#listeners.add(listener);
    listener(this.#isOffline);
    return () => this.#listeners.delete(listener);
  }
}
