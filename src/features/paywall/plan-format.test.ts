import { formatPlanName, formatPlanPrice } from './plan-format';

it.each([
  [1, 'year', ['Yearly', '9,99 € a year']],
  [1, 'month', ['Monthly', '9,99 € a month']],
  [3, 'month', ['3 months', '9,99 € every 3 months']],
])('formats a period of %i %s', (count, unit, expected) => {
  const plan = { id: 'plan', localizedPrice: '9,99 €', period: { unit, count } };

  expect([formatPlanName(plan), formatPlanPrice(plan)]).toEqual(expected);
});
