/** Formats an integer with thousands separators. Hermes implements Intl.NumberFormat only in part. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns, for example, "1 store" or "1,204 members". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Returns, for example, "Kusina Luntian" or "Kusina Luntian and 2 more". */
export function formatNameList([firstName = '', ...otherNames]: string[]): string {
  return otherNames.length === 0 ? firstName : `${firstName} and ${otherNames.length} more`;
}

/** Returns the first character of each of the first two words of `name`, in upper case. */
export function getInitials(name: string): string {
  const words = name.split(/[\s&]+/).filter(word => word !== '');
  return words
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Returns the stored form of a typed or scanned code: upper case, without spaces or dashes. */
export function normalizeCode(code: string): string {
  return code.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase();
}

/** Splits `code` into groups of `groupSize` characters for display: `H7RM42` becomes `H7R M42`. */
export function formatCode(code: string, groupSize: number, separator = ' '): string {
  return code.replace(new RegExp(`(.{${groupSize}})(?=.)`, 'g'), `$1${separator}`);
}
