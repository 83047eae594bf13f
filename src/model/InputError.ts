/** Rejects user input. Unlike that of other errors, `message` is display text for the user. */
export class InputError extends Error {
  override name = "InputError";
}
