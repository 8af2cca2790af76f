import type { StoreSection } from '@pasyal/core/contracts/catalog';

export interface SectionOption {
  /** The `section` filter of the product list. Undefined selects every section. */
  section: string | undefined;
  label: string;
  imageUrl: string | null;
}

/** Returns "All" followed by each section, or nothing when there is no choice to make. */
export function getSectionOptions(sections: StoreSection[]): SectionOption[] {
  if (sections.length < 2) return [];
  return [
    { section: undefined, label: 'All', imageUrl: null },
    ...sections.map(({ name, imageUrl }) => ({ section: name, label: name || 'More', imageUrl })),
  ];
}
