/** Returns, for example, "Tala Air 14 laptop, 256 GB" for a cart line or an order line. */
export function formatLineName(line: { productName: string; variantName: string }): string {
  return line.variantName === '' ? line.productName : `${line.productName}, ${line.variantName}`;
}
