import {
  formatTags,
  LISTING_LIMITS,
  type ListingText,
  MARKETPLACE_NAMES,
  MAX_TAG_LENGTH,
  measureListing,
} from '@tagworth/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GROWING_INPUT_PROPS, TextField } from '../../components/common';
import { CONTROL_HEIGHT, SPACING, TYPOGRAPHY } from '../../config';
import type { SavedListing } from '../../domain';
import { listingSaved, useAppDispatch } from '../../store';
import { findOverlongTag, type ListingField, parseTags, sanitizeListingText } from './editedText';
import { FieldToolbar } from './FieldToolbar';

interface ListingFieldsProps {
  listing: SavedListing;
  isReadOnly: boolean;
  onCopy(field: ListingField): void;
}

function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** The title, description and tags. Every edit is saved at once. Remount it after a rewrite. */
export const ListingFields = ({ listing, isReadOnly, onCopy }: ListingFieldsProps) => {
  const { t } = useTranslation('listing');
  const dispatch = useAppDispatch();
  const { marketplace } = listing;
  // Kept as typed: formatting the parsed tags again would remove a trailing separator.
  const [tagsText, setTagsText] = useState(formatTags(listing.tags, marketplace));

  const marketplaceName = MARKETPLACE_NAMES[marketplace];
  const { hasTitleField, tagFormat } = LISTING_LIMITS[marketplace];
  const sanitizedText = sanitizeListingText(listing, marketplace);
  const usage = measureListing(sanitizedText, marketplace);
  const overlongTag = findOverlongTag(listing.tags);

  const saveEdit = (edit: Partial<ListingText>) =>
    dispatch(listingSaved({ ...listing, ...edit, isEdited: true }));

  const changeTagsText = (text: string) => {
    setTagsText(text);
    saveEdit({ tags: parseTags(text, marketplace) });
  };

  const getLimitError = (field: ListingField) => {
    const excessCount = usage[field].count - usage[field].limit;
    const key = field === 'tags' ? 'limits.tooManyTags' : 'limits.tooLong';
    return excessCount > 0
      ? t(key, { count: excessCount, marketplace: marketplaceName })
      : undefined;
  };

  const getTitleHint = () => {
    if (normalizeText(sanitizedText.title) !== normalizeText(listing.title)) {
      return t('hints.sanitizedTitle', {
        marketplace: marketplaceName,
        title: sanitizedText.title,
      });
    }
    return hasTitleField ? undefined : t('hints.noTitleField', { marketplace: marketplaceName });
  };

  const renderToolbar = (field: ListingField) => (
    <FieldToolbar
      field={field}
      usage={usage[field]}
      isDisabled={isReadOnly}
      onCopy={() => onCopy(field)}
    />
  );

  return (
    <View style={styles.container}>
      <TextField
        label={t('fields.title')}
        labelAccessory={renderToolbar('title')}
        value={listing.title}
        onChangeText={title => saveEdit({ title })}
        hint={getTitleHint()}
        error={getLimitError('title')}
        readOnly={isReadOnly}
        {...GROWING_INPUT_PROPS}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        style={[styles.shortInput, styles.title]}
      />
      <TextField
        label={t('fields.description')}
        labelAccessory={renderToolbar('description')}
        value={listing.description}
        onChangeText={description => saveEdit({ description })}
        error={getLimitError('description')}
        readOnly={isReadOnly}
        {...GROWING_INPUT_PROPS}
      />
      {tagFormat !== 'none' && (
        <TextField
          label={t('fields.tags')}
          labelAccessory={renderToolbar('tags')}
          value={tagsText}
          onChangeText={changeTagsText}
          hint={t(`hints.${tagFormat}`)}
          error={
            overlongTag
              ? t('limits.tagTooLong', { tag: overlongTag, limit: MAX_TAG_LENGTH })
              : getLimitError('tags')
          }
          readOnly={isReadOnly}
          {...GROWING_INPUT_PROPS}
          autoCapitalize="none"
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          style={styles.shortInput}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  shortInput: { minHeight: CONTROL_HEIGHT },
  title: { fontWeight: TYPOGRAPHY.bodyStrong.fontWeight },
});
