import { AppError } from '../../../core/AppError.js';

/** A refusal, sent as `status` with the body { error: { code, message, details } }. */
export class HttpError extends AppError {
  constructor(status, code, message, details) {
    super(code, message, details);
    this.name = 'HttpError';
    this.status = status;
  }
}
