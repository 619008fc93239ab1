/** The body of every HTTP error response and socket error acknowledgement. */
export interface ErrorBody {
  code: string;
  /** Text that the app shows to the user unchanged. */
  message: string;
  fieldErrors?: Record<string, string>;
}
