/** Every way in which a request can fail, so that screens never look at HTTP statuses. */
export interface Failure {
  /** `offline`, `timeout`, or the server's code, such as `signed_out`, `invalid` or `slot_full`. */
  kind: string;
  message: string;
  fields?: Record<string, string>;
}

export const asFailure = (error: unknown): Failure =>
  typeof error === 'object' && error !== null && 'kind' in error
    ? (error as Failure)
    : { kind: 'unexpected', message: 'Something went wrong. Please try again.' };

/** Whether sending the same request again could work. */
export const isRetryable = ({ kind }: Failure): boolean =>
  ['offline', 'timeout', 'provider_down', 'server_error'].includes(kind);
