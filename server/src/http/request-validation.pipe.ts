import { StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiException } from '../errors/api.exception';

export class RequestValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: issues =>
        new ApiException('invalid_request', this.formatIssueMessages(issues).join('; ')),
    });
  }
}
