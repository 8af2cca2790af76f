/** A fault that prevents reading a file's rows. `message` is in the operator's words. */
export class FileError extends Error {
  constructor(
    message: string,
    readonly rowNumber: number | null = null,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
