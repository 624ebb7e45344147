import { DEFAULT_PROFILE, type Profile } from '../domain';
import { goalEdited, goalStarted, profileSlice, profileUpdated } from './profileSlice';

const SET_AT = '2020-01-01T00:00:00.000Z';
const PROFILE: Profile = {
  ...DEFAULT_PROFILE,
  goal: { amount: 500, currency: 'EUR', deadline: null, setAt: SET_AT },
};

test('editing a goal keeps its start time', () => {
  const { goal } = profileSlice.reducer(
    PROFILE,
    goalEdited({ amount: 800, deadline: '2027-03-23' }),
  );
  expect(goal).toEqual({ amount: 800, currency: 'EUR', deadline: '2027-03-23', setAt: SET_AT });
});

test('a new goal resets the start time', () => {
  const { goal } = profileSlice.reducer(
    PROFILE,
    goalStarted({ amount: 800, currency: 'EUR', deadline: null }),
  );
  expect(Date.parse(goal!.setAt)).toBeGreaterThan(Date.parse(SET_AT));
});

test('changing the currency leaves the goal unchanged', () => {
  const { goal } = profileSlice.reducer(PROFILE, profileUpdated({ currency: 'JPY' }));
  expect(goal).toEqual(PROFILE.goal);
});
