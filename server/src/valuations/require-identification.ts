import { NotIdentifiedException } from '../errors/api.exception';
import type { Identification, IdentificationResult } from '../identification/identification';

export function requireIdentification(result: IdentificationResult): Identification {
  if (result.status === 'not_identified') {
    throw new NotIdentifiedException(result.cause);
  }
  return result.identification;
}
