import { type CatalogSuggestions, getItemName } from '@tagworth/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Chip, ChipGroup } from '../../components/common';
import type { IdentityField } from '../../domain';
import { selectLanguage, useAppSelector } from '../../store';
import { useCatalogSuggestions } from './useCatalogSuggestions';
import type { DetailsForm } from './useDetailsForm';

const MAX_SUGGESTION_COUNT = 6;

export interface Suggestion {
  label: string;
  type?: CatalogSuggestions['types'][number];
  brand?: string;
  model?: string;
}

interface SuggestionsProps {
  form: DetailsForm;
  field: IdentityField;
  onSelect(suggestion: Suggestion): void;
}

/** The catalog's matches for the text of `field`. A model also sets its brand and its type. */
export const Suggestions = ({ form, field, onSelect }: SuggestionsProps) => {
  const { t } = useTranslation('editDetails');
  const language = useAppSelector(selectLanguage);
  const [typeName, itemType, brand, model] = useWatch({
    control: form.control,
    name: ['typeName', 'itemType', 'brand', 'model'],
  });
  const text = { itemType: typeName, brand, model }[field].trim();
  // The guess would match only itself; an empty query lists the usual brands or models instead.
  const isUneditedGuess = field !== 'itemType' && text === form.formState.defaultValues?.[field];
  const matches = useCatalogSuggestions({
    q: isUneditedGuess ? '' : text,
    language,
    itemType: itemType || undefined,
    brand: (field === 'model' && brand.trim()) || undefined,
  });

  if (!matches) {
    return null;
  }

  const suggestions: Suggestion[] = {
    itemType: matches.types.map(type => ({ label: type.typeNames[language], type })),
    brand: matches.brands.map(name => ({ label: name, brand: name })),
    model: matches.models.map(identity => {
      const name = identity.brand === brand ? identity.model : getItemName(identity, language);
      const label =
        identity.itemType === itemType ? name : `${name} · ${identity.typeNames[language]}`;
      return { label, type: identity, brand: identity.brand, model: identity.model };
    }),
  }[field];

  if (field === 'itemType' && text && suggestions.length === 0) {
    return (
      <AppText variant="bodySmall" color="inkMuted">
        {t('noTypeMatch')}
      </AppText>
    );
  }
  return (
    <ChipGroup label={t('suggestions')}>
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(suggestion => (
        <Chip
          key={`${suggestion.type?.itemType}/${suggestion.label}`}
          label={suggestion.label}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipGroup>
  );
};
