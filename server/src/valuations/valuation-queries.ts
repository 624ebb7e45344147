import type { EntityManager, FindOptionsWhere } from 'typeorm';
import type { Device } from '../devices/device';
import { ApiException } from '../errors/api.exception';
import { ValuationEntity } from './valuation.entity';

export async function findValuation(
  manager: EntityManager,
  where: FindOptionsWhere<ValuationEntity>,
): Promise<ValuationEntity | undefined> {
  // `findOne` would run a second, DISTINCT query because of the join.
  const [valuation] = await manager.find(ValuationEntity, { where, relations: { scan: true } });
  return valuation;
}

/** Another device's valuation is reported as missing, so that its existence is not revealed. */
export async function getOwnedValuation(
  manager: EntityManager,
  device: Device,
  valuationId: string,
): Promise<ValuationEntity> {
  const valuation = await findValuation(manager, {
    id: valuationId,
    scan: { deviceHash: device.hash },
  });
  if (!valuation) {
    throw new ApiException('not_found', `This device has no valuation with ID ${valuationId}.`);
  }
  return valuation;
}
