import type { StoreCategory } from '@pasyal/core/contracts/enums';
import type { Tint } from '../design-system/tokens/colors';
import type { IllustrationName } from '../design-system/tokens/illustrations';

interface CategoryAppearance {
  label: string;
  /** The title and the tagline of the category's own screen. */
  title: string;
  tagline: string;
  illustration: IllustrationName;
  tint: Tint;
}

export const CATEGORIES: Record<StoreCategory, CategoryAppearance> = {
  food: {
    label: 'Food',
    title: 'Food',
    tagline: 'Meals, merienda and drinks from all over the mall',
    illustration: 'noodles',
    tint: 'red',
  },
  grocery: {
    label: 'Grocery',
    title: 'Grocery',
    tagline: 'The mall’s supermarket, aisle by aisle',
    illustration: 'broccoli',
    tint: 'green',
  },
  gadgets: {
    label: 'Gadgets',
    title: 'Gadget Zone',
    tagline: 'New tech with free perks and monthly plans',
    illustration: 'laptop',
    tint: 'blue',
  },
  fashion: {
    label: 'Fashion',
    title: 'Fashion',
    tagline: 'Clothes, shoes and bags for every lakad',
    illustration: 'dress',
    tint: 'purple',
  },
  essentials: {
    label: 'Essentials',
    title: 'Essentials',
    tagline: 'Medicine, beauty, baby care, baking and pet goods',
    illustration: 'lotion',
    tint: 'teal',
  },
  services: {
    label: 'Services',
    title: 'Services',
    tagline: 'Pampering, repairs and fun to enjoy at the mall',
    illustration: 'scissors',
    tint: 'amber',
  },
};
