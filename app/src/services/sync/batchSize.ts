import { ApiError } from '../../api/apiError';

const SMALLEST = 50;
const STEP = 4;

/** Large batches save round trips; on a link too weak to carry one, smaller ones still get by. */
export class BatchSize {
  current: number;

  constructor(private readonly largest: number) {
    this.current = largest;
  }

  async adaptTo<Reply>(request: Promise<Reply>): Promise<Reply> {
    try {
      const reply = await request;
      this.current = Math.min(this.largest, this.current * STEP);
      return reply;
    } catch (error) {
      if (error instanceof ApiError && (error.isOffline || error.details.status === 413)) {
        this.current = Math.max(SMALLEST, Math.floor(this.current / STEP));
      }
      throw error;
    }
  }
}
