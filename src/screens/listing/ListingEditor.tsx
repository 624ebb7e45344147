import CopyIcon from 'lucide-react-native/icons/copy';
import RefreshIcon from 'lucide-react-native/icons/refresh-cw';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ButtonRow, ChipGroup, ConfirmDialog, Header, Screen } from '../../components/common';
import { SPACING } from '../../config';
import type { SavedListing } from '../../domain';
import { useSnackbar } from '../../hooks';
import { selectIsOnline, useAppSelector } from '../../store';
import { AskingPriceCard } from './AskingPriceCard';
import { DetailsCheck } from './DetailsCheck';
import { EssentialFactPrompt } from './EssentialFactPrompt';
import { ListingFields } from './ListingFields';
import { isListingOutdated, type ListingSettings, type ListingSource } from './listingInputs';
import { OutdatedNotice } from './OutdatedNotice';
import { PostingChecklist } from './PostingChecklist';
import { RestrictionNotice } from './RestrictionNotice';
import { SettingChip } from './SettingChip';
import type { PickerName } from './SettingSheets';
import { UnwrittenState } from './UnwrittenState';
import { useCopyListing } from './useCopyListing';
import { useListingWriter } from './useListingWriter';

/** `update` keeps the wording variant; `regenerate` requests the next one. */
type RewriteMode = 'update' | 'regenerate';

interface ListingEditorProps {
  source: ListingSource;
  settings: ListingSettings;
  /** Undefined until the first text is written. */
  listing: SavedListing | undefined;
  onOpenPicker(name: PickerName): void;
}

/** Renders on every keystroke, so the children that do not depend on the text are memoized. */
export const ListingEditor = ({ source, settings, listing, onOpenPicker }: ListingEditorProps) => {
  const { t } = useTranslation('listing');
  const showSnackbar = useSnackbar();
  const copyListing = useCopyListing(source);
  const isOnline = useAppSelector(selectIsOnline);
  const { writeListing, error, isPending } = useListingWriter(source, settings, listing);
  const [unconfirmedMode, setUnconfirmedMode] = useState<RewriteMode | null>(null);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const fieldsOffsetRef = useRef(0);
  const { item } = source;

  const rewriteListing = (mode: RewriteMode) => {
    const variant = listing?.variant ?? 0;
    if (mode === 'update') {
      writeListing(variant);
      return;
    }
    writeListing(variant + 1, ({ title, description }) => {
      // On a small phone the text starts below the fold.
      scrollRef.current?.scrollTo({ y: fieldsOffsetRef.current, animated: !isMotionReduced });
      if (title === listing?.title && description === listing.description) {
        showSnackbar({ message: t('sameWording') });
      }
    });
  };

  const requestRewrite = (mode: RewriteMode) =>
    listing?.isEdited ? setUnconfirmedMode(mode) : rewriteListing(mode);

  const header = (
    <Header title={t('title')}>
      <View style={styles.languageChip}>
        <SettingChip name="language" settings={settings} onOpenPicker={onOpenPicker} />
      </View>
    </Header>
  );

  const footer = (
    <ButtonRow
      buttons={[
        {
          label: t('regenerate'),
          icon: RefreshIcon,
          variant: 'secondary',
          isLoading: !!listing && isPending,
          isDisabled: !listing || !isOnline,
          onPress: () => requestRewrite('regenerate'),
        },
        {
          label: t('copy.all'),
          icon: CopyIcon,
          isDisabled: !listing || isPending,
          onPress: () => listing && copyListing(listing, 'all'),
        },
      ]}
    />
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef} contentStyle={styles.content}>
      <ChipGroup>
        <SettingChip name="marketplace" settings={settings} onOpenPicker={onOpenPicker} />
        <SettingChip name="style" settings={settings} onOpenPicker={onOpenPicker} />
      </ChipGroup>
      {listing ? (
        <>
          <RestrictionNotice listing={listing} />
          {isListingOutdated(source, listing) && !isPending && (
            <OutdatedNotice listing={listing} onUpdate={() => requestRewrite('update')} />
          )}
          <AskingPriceCard item={item} listing={listing} isDisabled={isPending} />
          <DetailsCheck item={item} />
          <EssentialFactPrompt item={item} />
          <View
            aria-busy={isPending}
            onLayout={event => {
              fieldsOffsetRef.current = event.nativeEvent.layout.y;
            }}
            style={isPending && styles.pending}
          >
            <ListingFields
              key={listing.createdAt}
              listing={listing}
              isReadOnly={isPending}
              onCopy={field => copyListing(listing, field)}
            />
          </View>
          <PostingChecklist
            item={item}
            marketplace={listing.marketplace}
            conditionLabel={listing.conditionLabel}
          />
        </>
      ) : (
        <UnwrittenState error={error} onRetry={() => rewriteListing('update')} />
      )}
      <ConfirmDialog
        isOpen={unconfirmedMode !== null}
        title={t('replaceEdits.title')}
        message={t('replaceEdits.message')}
        cancelLabel={t('replaceEdits.cancel')}
        confirmLabel={t('replaceEdits.confirm')}
        isDestructive
        onClose={() => setUnconfirmedMode(null)}
        onConfirm={() => unconfirmedMode && rewriteListing(unconfirmedMode)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: SPACING.xs },
  languageChip: { marginRight: SPACING.sm },
  pending: { opacity: 0.6 },
});
