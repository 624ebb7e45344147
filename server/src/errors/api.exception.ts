import {
  ERROR_STATUSES,
  type ErrorBody,
  type ErrorCode,
  type NotIdentifiedCause,
} from '@tagworth/contract';

/** A failure that the client is told about. `message` is sent in the response. */
export class ApiException extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }

  get status(): number {
    return ERROR_STATUSES[this.code];
  }

  createBody(): ErrorBody {
    return { code: this.code, message: this.message };
  }
}

const NOT_IDENTIFIED_MESSAGES: Record<NotIdentifiedCause, string> = {
  too_dark: 'The photo is too dark to identify an item.',
  blurred: 'The photo is too blurred to identify an item.',
  no_item: 'The photo shows no item to sell.',
  no_text: 'The close-up shows no legible brand or model.',
};

export class NotIdentifiedException extends ApiException {
  constructor(private readonly notIdentifiedCause: NotIdentifiedCause) {
    super('not_identified', NOT_IDENTIFIED_MESSAGES[notIdentifiedCause]);
  }

  override createBody(): ErrorBody {
    return { ...super.createBody(), cause: this.notIdentifiedCause };
  }
}
