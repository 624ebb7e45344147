import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_PROFILE, type Goal, type GoalInput, type Profile } from '../domain';
import { allDataDeleted, recordsLoaded } from './actions';

export const profileSlice = createSlice({
  name: 'profile',
  initialState: DEFAULT_PROFILE,
  reducers: {
    profileUpdated(state, { payload }: PayloadAction<Partial<Omit<Profile, 'goal'>>>) {
      Object.assign(state, payload);
    },
    /** Starts a new goal: earlier sales do not count toward it. */
    goalStarted: {
      prepare: (goal: GoalInput) => ({ payload: { ...goal, setAt: new Date().toISOString() } }),
      reducer(state, { payload }: PayloadAction<Goal>) {
        state.goal = payload;
      },
    },
    /** Keeps the goal's currency and the moment that it was set. */
    goalEdited(state, { payload }: PayloadAction<Pick<Goal, 'amount' | 'deadline'>>) {
      if (state.goal) {
        state.goal.amount = payload.amount;
        state.goal.deadline = payload.deadline;
      }
    },
    goalRemoved(state) {
      state.goal = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(recordsLoaded, (state, { payload }) => payload.records.profile?.[0] ?? state)
      .addCase(allDataDeleted, (_state, { payload }) => payload.initialProfile),
  selectors: {
    selectProfile: state => state,
    selectLanguage: state => state.language,
    /** The user's choice. Prices are displayed in the currency of `selectDisplayConversion`. */
    selectPreferredCurrency: state => state.currency,
    selectAppearance: state => state.appearance,
    selectGoal: state => state.goal,
    selectIsOnboarded: state => state.isOnboarded,
  },
});

export const { profileUpdated, goalStarted, goalEdited, goalRemoved } = profileSlice.actions;
export const {
  selectProfile,
  selectLanguage,
  selectPreferredCurrency,
  selectAppearance,
  selectGoal,
  selectIsOnboarded,
} = profileSlice.selectors;
