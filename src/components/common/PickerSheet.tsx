import { ScrollView } from 'react-native';
import { SPACING } from '../../config';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { ListRow } from './ListRow';
import type { SelectProps } from './selectProps';

const ROW_HEIGHT = 56;
const DESCRIBED_ROW_HEIGHT = 72;

type PickerSheetProps<Value extends string> = SelectProps<Value> &
  Omit<BottomSheetProps, 'contentHeight'>;

/** A single-choice list that closes on selection. */
export const PickerSheet = <Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: PickerSheetProps<Value>) => {
  const contentHeight = options.reduce<number>(
    (height, option) => height + (option.description ? DESCRIBED_ROW_HEIGHT : ROW_HEIGHT),
    SPACING.sm,
  );

  return (
    <BottomSheet {...sheetProps} contentHeight={contentHeight}>
      <ScrollView role="radiogroup" aria-label={sheetProps.title}>
        {options.map(option => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
};
