/** Returns, for example, "Wintermelon milk tea · Large". */
export function formatItemName(item: { productName: string; variantName: string }): string {
  return item.variantName ? `${item.productName} · ${item.variantName}` : item.productName;
}
