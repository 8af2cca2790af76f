export interface ImportColumn {
  /** The header in templates and exports. */
  label: string;
  /** Other accepted headers. Headers match in any case, without spaces and punctuation. */
  aliases?: string[];
  /** `always` marks the columns that identify a record. */
  requirement?: 'always' | 'forNewRecords';
  /** Absent for a column that exports write and templates omit. */
  example?: string;
}
/** Keyed by field. */
export type ImportColumns = Record<string, ImportColumn>;

const STORE_KEY_COLUMNS = {
  mall: {
    label: 'Mall',
    aliases: ['Mall name', 'Branch'],
    requirement: 'always',
    example: 'Pasyal Bay City',
  },
  brand: {
    label: 'Brand',
    aliases: ['Brand name', 'Store', 'Store name'],
    requirement: 'always',
    example: 'Hurno Pizza',
  },
} satisfies ImportColumns;

export const IMPORT_COLUMNS = {
  stores: {
    ...STORE_KEY_COLUMNS,
    category: { label: 'Category', requirement: 'forNewRecords', example: 'Food' },
    openTime: {
      label: 'Opens',
      aliases: ['Open time', 'Opening time'],
      requirement: 'forNewRecords',
      example: '10:00 AM',
    },
    closeTime: {
      label: 'Closes',
      aliases: ['Close time', 'Closing time'],
      requirement: 'forNewRecords',
      example: '9:00 PM',
    },
    location: { label: 'Location', example: 'Level 2, North Wing' },
    active: { label: 'Visible', aliases: ['Active'], example: 'Yes' },
  },
  products: {
    ...STORE_KEY_COLUMNS,
    sku: { label: 'SKU', aliases: ['Item code'], requirement: 'always', example: 'PIZZA-HAW-12' },
    name: {
      label: 'Product',
      aliases: ['Name', 'Product name'],
      requirement: 'forNewRecords',
      example: 'Hawaiian Pizza',
    },
    variantName: { label: 'Variant', aliases: ['Variant name', 'Option'], example: '12 inches' },
    priceCentavos: {
      label: 'Price',
      aliases: ['Regular price', 'SRP'],
      requirement: 'forNewRecords',
      example: '₱1,299.50',
    },
    salePriceCentavos: { label: 'Sale price', example: '999' },
    stock: {
      label: 'Stock',
      aliases: ['Quantity', 'Qty'],
      requirement: 'forNewRecords',
      example: '40',
    },
    section: { label: 'Section', aliases: ['Aisle'], example: 'Pizzas' },
    description: { label: 'Description', example: 'Ham and pineapple' },
    sameDayEligible: {
      label: 'Same-day',
      aliases: ['Same-day eligible', 'Same-day delivery'],
      example: 'Yes',
    },
    installments: { label: 'Installment months', aliases: ['Installments'], example: '3, 6, 12' },
    perk: { label: 'Perk', example: 'Free case' },
    imageUrls: { label: 'Photos' },
    exportedStock: { label: 'Stock when exported' },
  },
  loyaltyCards: {
    cardNumber: {
      label: 'Card number',
      aliases: ['Card', 'Card no'],
      requirement: 'always',
      example: '7000 1234 5678 9010',
    },
    holderName: { label: 'Name', aliases: ['Holder', 'Holder name'], example: 'Maria Santos' },
    holderPhone: {
      label: 'Mobile number',
      aliases: ['Mobile', 'Phone', 'Phone number', 'Holder phone'],
      example: '0917 123 4567',
    },
    holderEmail: {
      label: 'Email',
      aliases: ['Email address', 'Holder email'],
      example: 'maria@example.com',
    },
    points: { label: 'Points', aliases: ['Balance', 'Points balance'], example: '1,250' },
    exportedPoints: { label: 'Points when exported' },
  },
} satisfies Record<string, ImportColumns>;
