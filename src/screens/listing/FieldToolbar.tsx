import type { FieldUsage } from '@tagworth/contract';
import CopyIcon from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, IconButton } from '../../components/common';
import { SPACING } from '../../config';
import type { ListingField } from './editedText';

interface FieldToolbarProps {
  field: ListingField;
  usage: FieldUsage;
  isDisabled: boolean;
  onCopy(): void;
}

/** A field's live counter and copy button. */
export const FieldToolbar = ({ field, usage, isDisabled, onCopy }: FieldToolbarProps) => {
  const { t } = useTranslation('listing');
  const values = { used: usage.count, limit: usage.limit };

  return (
    <>
      <AppText
        aria-label={t('counter.label', values)}
        variant="caption"
        color={usage.count > usage.limit ? 'danger' : 'inkMuted'}
        isTabular
      >
        {t('counter.text', values)}
      </AppText>
      <IconButton
        icon={CopyIcon}
        color="brand"
        label={t(`copy.${field}`)}
        isDisabled={isDisabled || usage.count === 0}
        onPress={onCopy}
        style={styles.copyButton}
      />
    </>
  );
};

const styles = StyleSheet.create({
  // The negative margins keep the touch target from adding height to the label's row.
  copyButton: { marginVertical: -SPACING.xs, marginLeft: -SPACING.xs, marginRight: SPACING.xs },
});
