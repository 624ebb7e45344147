import { type ArgumentMetadata, StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiException } from '../errors/api.exception';
import { normalizeLocaleCodes } from './normalize-request';

export class RequestValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: issues =>
        new ApiException('invalid_request', this.formatIssueMessages(issues).join('; ')),
    });
  }

  override async transform<Value>(value: Value, metadata: ArgumentMetadata): Promise<Value> {
    if (metadata.type === 'body' && value === undefined) {
      throw new ApiException(
        'invalid_request',
        'Expected a JSON body with Content-Type: application/json.',
      );
    }
    return super.transform(normalizeLocaleCodes(value) as Value, metadata);
  }
}
