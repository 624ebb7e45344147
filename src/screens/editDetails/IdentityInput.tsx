import XIcon from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField } from '../../components/common';
import type { IdentityField } from '../../domain';
import type { DetailsForm } from './useDetailsForm';

const INPUT_NAMES = { itemType: 'typeName', brand: 'brand', model: 'model' } as const;

interface IdentityInputProps {
  form: DetailsForm;
  field: IdentityField;
  isActive: boolean;
  isLast: boolean;
  onFocus(): void;
  onSubmit(): void;
}

export const IdentityInput = ({
  form,
  field,
  isActive,
  isLast,
  onFocus,
  onSubmit,
}: IdentityInputProps) => {
  const { t } = useTranslation(['editDetails', 'common']);
  const { field: input, fieldState } = useController({
    control: form.control,
    name: INPUT_NAMES[field],
  });

  const changeText = (text: string) => {
    if (field === 'itemType') {
      form.setValue('itemType', '');
    }
    input.onChange(text);
  };

  const clearText = () => {
    changeText('');
    form.setFocus(input.name);
  };

  return (
    <TextField
      ref={input.ref}
      label={t(`common:details.${field}`)}
      placeholder={t(`placeholders.${field}`)}
      value={input.value}
      error={fieldState.error?.message}
      autoFocus={isActive}
      autoCapitalize={field === 'itemType' ? 'sentences' : 'words'}
      autoCorrect={false}
      selectTextOnFocus={field === 'itemType'}
      enterKeyHint={isLast ? 'done' : 'next'}
      submitBehavior="submit"
      onChangeText={changeText}
      onFocus={onFocus}
      onSubmitEditing={onSubmit}
      trailing={
        input.value !== '' && (
          <IconButton
            icon={XIcon}
            label={t(`clear.${field}`)}
            color="inkMuted"
            onPress={clearText}
          />
        )
      }
    />
  );
};
