export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  /** Shown by `PickerSheet` only. */
  description?: string;
}

export interface SelectProps<Value extends string> {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}
