import { isEntitlementActive, mergeEntitlement } from './entitlement';

const PAST = '2027-03-01T12:00:00.000Z';
const NOW = '2027-03-15T12:00:00.000Z';
const FUTURE = '2027-04-01T12:00:00.000Z';

function createEntitlement(premium, expiresAt, checkedAt = PAST) {
  return { premium, expiresAt, checkedAt };
}

describe('isEntitlementActive', () => {
  it.each([
    ['no entitlement', null, false],
    ['the free plan', createEntitlement(false, null), false],
    ['premium before its expiry', createEntitlement(true, FUTURE), true],
    ['premium at its expiry', createEntitlement(true, NOW), false],
    ['premium without an expiry', createEntitlement(true, null), true],
  ])('evaluates %s', (_name, entitlement, expected) => {
    expect(isEntitlementActive(entitlement, NOW)).toBe(expected);
  });
});

describe('mergeEntitlement', () => {
  it('drops a past expiry when the store reports a grace period', () => {
    const reported = createEntitlement(true, null, NOW);

    expect(mergeEntitlement(createEntitlement(true, PAST), reported)).toEqual(reported);
  });

  it.each([
    ['no entitlement', null, null],
    ['the free plan', createEntitlement(false, null), null],
    ['an expired subscription', createEntitlement(true, PAST), PAST],
    ['a refunded subscription', createEntitlement(true, FUTURE), NOW],
    ['a subscription without an expiry', createEntitlement(true, null), NOW],
    ['an earlier lapse', createEntitlement(false, PAST), PAST],
  ])('derives the end date from %s', (_name, cached, expectedExpiresAt) => {
    expect(mergeEntitlement(cached, createEntitlement(false, null, NOW))).toEqual({
      premium: false,
      expiresAt: expectedExpiresAt,
      checkedAt: NOW,
    });
  });
});
