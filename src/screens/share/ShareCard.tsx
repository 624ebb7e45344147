import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Wordmark, type AppTextProps } from '../../components/common';
import { ItemPhoto } from '../../components/items';
import { RADII, SPACING } from '../../config';
import type { PricedItem } from '../../domain';
import {
  createThemedStyles,
  useItemName,
  useMoney,
  useResaleRangeLabel,
  useServices,
  useTheme,
} from '../../hooks';

/** A longer range no longer fits one line of the narrowest card at the display size. */
const MAX_DISPLAY_RANGE_LENGTH = 13;

// The card is exported as an image, whose layout must not depend on the sender's font scale.
const CardText = (props: AppTextProps) => <AppText allowFontScaling={false} {...props} />;

interface ShareCardProps {
  ref: Ref<View>;
  item: PricedItem;
  onPhotoLoad(): void;
}

export const ShareCard = ({ ref, item, onPhotoLoad }: ShareCardProps) => {
  const { t } = useTranslation(['common', 'item']);
  const styles = useStyles();
  const { colors } = useTheme();
  const { Gradient } = useServices().device;
  const getItemName = useItemName();
  const { formatResaleRange } = useMoney();
  const rangeLabel = useResaleRangeLabel(item.valuation);
  const rangeText = formatResaleRange(item.valuation);

  // Without `collapsable={false}`, Android can flatten this view and leave nothing to capture.
  return (
    <View ref={ref} testID="share-card" collapsable={false} style={styles.card}>
      <Gradient colors={[colors.hero, colors.heroEnd]} />
      <Wordmark variant="bodyStrong" color="onHero" allowFontScaling={false} />
      <ItemPhoto
        item={item}
        label={t('item:photo.description')}
        onLoad={onPhotoLoad}
        style={styles.photo}
      />
      <CardText variant="heading" color="onHero" numberOfLines={3}>
        {getItemName(item)}
      </CardText>
      <View>
        <CardText variant="label" color="onHeroMuted">
          {rangeLabel}
        </CardText>
        <CardText
          variant={rangeText.length > MAX_DISPLAY_RANGE_LENGTH ? 'title' : 'display'}
          color="accent"
        >
          {rangeText}
        </CardText>
        {item.valuation.cautions.includes('hidden_value') && (
          <CardText variant="label" color="onHero">
            {t('item:notices.hiddenValue.title')}
          </CardText>
        )}
      </View>
      <CardText variant="caption" color="onHeroMuted">
        {t('disclaimer')}
      </CardText>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: { gap: SPACING.sm, padding: SPACING.md, backgroundColor: colors.hero },
  photo: {
    width: '100%',
    aspectRatio: 1,
    marginVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
}));
