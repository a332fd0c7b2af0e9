export class FakeLifecycle {
  hideSplash = jest.fn();
  reloadApp = jest.fn(async () => undefined);
  #foregroundListeners = new Set();
  #backgroundListeners = new Set();

  onForeground(listener) {
    this.#foregroundListeners.add(listener);
    return () => this.#foregroundListeners.delete(listener);
  }

  onBackground(listener) {
    this.#backgroundListeners.add(listener);
    return () => this.#backgroundListeners.delete(listener);
  }

  enterForeground() {
    this.#foregroundListeners.forEach((listener) => listener());
  }

  enterBackground() {
    this.#backgroundListeners.forEach((listener) => listener());
  }
}
