import { Chip, ChipGroup } from '../../components/common';

interface ChipSelectProps<Value extends string> {
  role: 'radio' | 'checkbox';
  /** Read by screen readers. */
  label: string;
  values: readonly Value[];
  selectedValues: Value[];
  getLabel(value: Value): string;
  onPress(value: NoInfer<Value>): void;
}

export const ChipSelect = <Value extends string>({
  role,
  label,
  values,
  selectedValues,
  getLabel,
  onPress,
}: ChipSelectProps<Value>) => (
  <ChipGroup role={role === 'radio' ? 'radiogroup' : 'group'} label={label}>
    {values.map(value => (
      <Chip
        key={value}
        role={role}
        label={getLabel(value)}
        isSelected={selectedValues.includes(value)}
        onPress={() => onPress(value)}
      />
    ))}
  </ChipGroup>
);
