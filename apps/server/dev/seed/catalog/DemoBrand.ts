/** `extraPesos` is added to the product's price and sale price. */
export type DemoVariant = [name: string, extraPesos?: number, stock?: number];

interface DemoProductOptions {
  salePesos?: number;
  stock?: number;
  variants?: DemoVariant[];
  perk?: string;
  isNextDayOnly?: boolean;
  /** Two emoji of related items. They add a second and a third gallery image. */
  gallery?: [string, string];
}

export type DemoProduct = [
  name: string,
  emoji: string,
  pricePesos: number,
  description: string,
  options?: DemoProductOptions,
];

export interface DemoBrand {
  name: string;
  tagline: string;
  color: string;
  location: string;
  /** Omitted for a 24-hour store. */
  hours?: [openTime: string, closeTime: string];
  isPaused?: boolean;
  coverEmoji: [left: string, center: string, right: string];
  /** Products by section name, most popular first. */
  sections: Record<string, DemoProduct[]>;
}
