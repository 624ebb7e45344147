import type { Category } from '@tagworth/contract';
import ArmchairIcon from 'lucide-react-native/icons/armchair';
import BikeIcon from 'lucide-react-native/icons/bike';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import DrillIcon from 'lucide-react-native/icons/drill';
import GamepadIcon from 'lucide-react-native/icons/gamepad-2';
import GuitarIcon from 'lucide-react-native/icons/guitar';
import HandbagIcon from 'lucide-react-native/icons/handbag';
import HeadphonesIcon from 'lucide-react-native/icons/headphones';
import PaletteIcon from 'lucide-react-native/icons/palette';
import ShirtIcon from 'lucide-react-native/icons/shirt';
import SportShoeIcon from 'lucide-react-native/icons/sport-shoe';
import WatchIcon from 'lucide-react-native/icons/watch';
import type { IconSource } from '../../components/common';

export const CATEGORY_ICONS: Record<Category, IconSource> = {
  clothing: ShirtIcon,
  shoes: SportShoeIcon,
  bags_accessories: HandbagIcon,
  watches_jewelry: WatchIcon,
  electronics: HeadphonesIcon,
  games_toys: GamepadIcon,
  home_furniture: ArmchairIcon,
  tools_appliances: DrillIcon,
  sports_outdoors: BikeIcon,
  books_media: BookOpenIcon,
  collectibles_art: PaletteIcon,
  music_instruments: GuitarIcon,
};
