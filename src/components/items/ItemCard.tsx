import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Card } from '../common';

interface ItemCardProps {
  itemId: string;
  style: StyleProp<ViewStyle>;
}

/** A card that opens an item. */
export const ItemCard = ({ itemId, ...cardProps }: PropsWithChildren<ItemCardProps>) => {
  const navigation = useNavigation();
  return <Card isFlush onPress={() => navigation.navigate('Item', { itemId })} {...cardProps} />;
};
