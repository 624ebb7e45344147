import {
  type CanActivate,
  createParamDecorator,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';
import { type Device, parseDevice } from './device';

export type DeviceRequest = Request & { device?: Device };

/** Marks a route that needs no `X-Device-Id`. */
export const Public = Reflector.createDecorator<void, boolean>({ transform: () => true });

export const CurrentDevice = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<DeviceRequest>().device,
);

@Injectable()
export class DeviceGuard implements CanActivate {
  constructor(private readonly reflector: Reflector) {}

  canActivate(context: ExecutionContext): boolean {
    const isPublic = this.reflector.getAllAndOverride(Public, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (!isPublic) {
      const request = context.switchToHttp().getRequest<DeviceRequest>();
      request.device = parseDevice(request);
    }
    return true;
  }
}
