import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export const SearchField = (fieldProps: SearchFieldProps) => {
  const { t } = useTranslation();
  const { label, value, onChangeText } = fieldProps;

  return (
    <TextField
      isLabelHidden
      placeholder={label}
      icon={SearchIcon}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={XIcon}
            label={t('actions.clearSearch')}
            color="inkMuted"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
};
