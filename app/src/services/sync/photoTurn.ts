/** About as long as a part takes. */
const GRACE_MS = 2000;

/** The time that photos have the link to themselves, between two exchanges of entries. */
export class PhotoTurn {
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;
  private graceTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly mayGoOn: () => boolean) {}

  get isOver(): boolean {
    return this.graceTimer !== undefined || this.signal.aborted || !this.mayGoOn();
  }

  /** No more parts start, and those on their way get a moment to arrive. */
  giveWay(): void {
    this.graceTimer ??= setTimeout(() => this.end(), GRACE_MS);
  }

  end(): void {
    clearTimeout(this.graceTimer);
    this.controller.abort();
  }
}
