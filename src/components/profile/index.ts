export * from './CurrencyPicker';
export * from './GoalFields';
export * from './LanguagePicker';
export * from './useGoalForm';
