import { type RefObject, useState } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../config';
import { IDENTITY_FIELDS, type IdentityField } from '../../domain';
import { selectLanguage, useAppSelector } from '../../store';
import { IdentityInput } from './IdentityInput';
import { type Suggestion, Suggestions } from './Suggestions';
import type { DetailsForm } from './useDetailsForm';

const NEXT_FIELDS = { itemType: 'brand', brand: 'model', model: null } as const;

interface IdentityFieldsProps {
  form: DetailsForm;
  initialField: IdentityField | undefined;
  /** The scroll view that the fields are direct children of. */
  scrollRef: RefObject<ScrollView | null>;
}

/** The type, brand and model fields. The one that was focused last shows suggestions. */
export const IdentityFields = ({ form, initialField, scrollRef }: IdentityFieldsProps) => {
  const language = useAppSelector(selectLanguage);
  const [activeField, setActiveField] = useState(initialField ?? null);

  const focusNextField = (field: IdentityField) => {
    const nextField = NEXT_FIELDS[field];
    setActiveField(nextField);
    if (nextField) {
      form.setFocus(nextField);
    } else {
      Keyboard.dismiss();
    }
  };

  const applySuggestion = (field: IdentityField, { type, brand, model }: Suggestion) => {
    const options = { shouldDirty: true, shouldValidate: true };
    if (type) {
      form.setValue('itemType', type.itemType, options);
      form.setValue('typeName', type.typeNames[language], options);
    }
    if (brand !== undefined) {
      form.setValue('brand', brand, options);
    }
    if (model !== undefined) {
      form.setValue('model', model, options);
    }
    focusNextField(field);
  };

  // Keeps the active field's suggestions above the keyboard.
  const handleLayout = (field: IdentityField, { nativeEvent }: LayoutChangeEvent) => {
    if (field === activeField) {
      scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.md });
    }
  };

  return IDENTITY_FIELDS.map(field => (
    <View key={field} onLayout={event => handleLayout(field, event)} style={styles.field}>
      <IdentityInput
        form={form}
        field={field}
        isActive={field === activeField}
        isLast={NEXT_FIELDS[field] === null}
        onFocus={() => setActiveField(field)}
        onSubmit={() => focusNextField(field)}
      />
      {field === activeField && (
        <Suggestions
          form={form}
          field={field}
          onSelect={suggestion => applySuggestion(field, suggestion)}
        />
      )}
    </View>
  ));
};

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
