/** Returns the path of the list of `resource` with exactly `filter` applied. */
export function getListPath(resource: string, filter: Record<string, string | undefined>): string {
  return `/${resource}?${new URLSearchParams({ filter: JSON.stringify(filter) })}`;
}
