import { ImportRefusal } from "../imports";

/** The feed's server failed, or sent something that is not the data asked for. */
export class FeedError extends ImportRefusal {}

/** What was asked for is not there, or not all there. For a model run, that is normal for hours. */
export class NotPublishedError extends FeedError {}

/** A failure that another try may get past. */
export class PassingError extends FeedError {
  constructor(
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}
