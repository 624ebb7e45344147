import { tz } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

export interface QuotaPeriod {
  /** `yyyy-MM`. */
  month: string;
  /** Fixed when the period starts, which pins the time zone for its duration. */
  endsAt: Date;
  scansUsed: number;
}

/** Returns `storedPeriod` while it lasts, and otherwise a new period for the month in `timeZone`. */
export function resolveQuotaPeriod(
  storedPeriod: QuotaPeriod | null,
  now: Date,
  timeZone: string,
): QuotaPeriod {
  if (storedPeriod && now < storedPeriod.endsAt) {
    return storedPeriod;
  }
  const zoneOptions = { in: tz(timeZone) };
  // A device that moves west after its month ended must not start the same month again.
  const earliestDate = storedPeriod ? addMonths(parseISO(storedPeriod.month, zoneOptions), 1) : now;
  const dateInMonth = max([now, earliestDate], zoneOptions);
  return {
    month: format(dateInMonth, 'yyyy-MM'),
    endsAt: new Date(startOfMonth(addMonths(dateInMonth, 1))),
    scansUsed: 0,
  };
}
