/** Route parameters must be serialisable, so they carry an id in place of a callback. */
export interface ResultRequest {
  resultRequestId?: number;
}
