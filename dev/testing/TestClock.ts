/** A clock for `Dependencies.getNow` that moves only when told to. */
export class TestClock {
  private now = Date.now();

  readonly getNow = (): number => this.now;

  advance(durationMs: number): void {
    this.now += durationMs;
  }
}
