import { Injectable } from '@nestjs/common';

/** Injected instead of calling `new Date()`, so that tests can cross a month boundary. */
@Injectable()
export class Clock {
  getCurrentTime(): Date {
    return new Date();
  }
}
