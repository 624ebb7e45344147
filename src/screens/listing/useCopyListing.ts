import {
  formatDescriptionField,
  formatTags,
  formatWholeListing,
  MARKETPLACE_NAMES,
} from '@tagworth/contract';
import { useTranslation } from 'react-i18next';
import type { SavedListing } from '../../domain';
import { useCopyText, useSnackbar } from '../../hooks';
import { isFieldOverLimit, type ListingField, sanitizeListingText } from './editedText';
import { isListingOutdated, type ListingSource } from './listingInputs';

const ALL_FIELDS: ListingField[] = ['title', 'description', 'tags'];

/** Returns a function that copies one field or the whole listing, unless it exceeds a limit. */
export function useCopyListing(
  source: ListingSource,
): (listing: SavedListing, scope: ListingField | 'all') => void {
  const { t } = useTranslation('listing');
  const copyText = useCopyText();
  const showSnackbar = useSnackbar();

  return (listing, scope) => {
    const { marketplace } = listing;
    const text = sanitizeListingText(listing, marketplace);
    const fields = scope === 'all' ? ALL_FIELDS : [scope];
    const invalidField = fields.find(field => isFieldOverLimit(text, marketplace, field));
    if (invalidField) {
      const message = t(`notCopied.${invalidField}`, {
        marketplace: MARKETPLACE_NAMES[marketplace],
      });
      showSnackbar({ tone: 'error', message });
      return;
    }
    const clipboardTexts = {
      all: formatWholeListing(text, marketplace),
      title: text.title,
      description: formatDescriptionField(text, marketplace),
      tags: formatTags(text.tags, marketplace),
    };
    const isOutdated = isListingOutdated(source, listing);
    copyText(clipboardTexts[scope], t(isOutdated ? 'copied.outdated' : `copied.${scope}`));
  };
}
