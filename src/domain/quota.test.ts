import { getQuotaResetTime } from './quota';

const NOW = new Date(2027, 0, 31, 23, 30);
const NEXT_MONTH_START = new Date(2027, 1, 1).toISOString();

describe('getQuotaResetTime', () => {
  test('returns the server’s reset time during the period', () => {
    const quota = { scansUsed: 5, scansLeft: 0, resetsAt: '2027-02-02T00:00:00.000Z' };

    expect(getQuotaResetTime(quota, NOW)).toBe(quota.resetsAt);
  });

  test('returns the start of next month for an expired quota', () => {
    const quota = { scansUsed: 5, scansLeft: 0, resetsAt: '2027-01-01T00:00:00.000Z' };

    expect(getQuotaResetTime(quota, NOW)).toBe(NEXT_MONTH_START);
  });

  test('returns the start of next month without a quota', () => {
    expect(getQuotaResetTime(null, NOW)).toBe(NEXT_MONTH_START);
  });
});
