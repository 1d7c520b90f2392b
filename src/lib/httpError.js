const UNREACHABLE_MESSAGE = "Can't reach the server. Check the connection and try again.";
const SERVER_ERROR_MESSAGE = "The server couldn't handle that. Try again in a moment.";
const GATEWAY_STATUSES = [502, 503, 504];

/** A failed request. `status` is null when the API sent no response; `message` is fit to show. */
export class HttpError extends Error {
  constructor({
    status = null,
    code,
    message = UNREACHABLE_MESSAGE,
    fields = {},
    isRefreshFailure = false,
  }) {
    super(message);
    this.name = "HttpError";
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.isRefreshFailure = isRefreshFailure;
  }
}

/** Converts an axios error to an HttpError. */
export function normalizeHttpError(error) {
  if (error instanceof HttpError) return error;
  if (!error.response) {
    return new HttpError({ code: error.code === "ERR_CANCELED" ? "cancelled" : "network_error" });
  }
  const { status, data } = error.response;
  return new HttpError({
    status,
    code: data?.code ?? "http_error",
    message: (status < 500 && data?.message) || SERVER_ERROR_MESSAGE,
    fields: data?.fields,
  });
}

/** Returns the error as a plain object that the store can hold. */
export function serializeHttpError({ status, code, message, fields }) {
  return { status, code, message, fields };
}

/** Tells whether the request failed because the API could not be reached. */
export function isConnectionFailure({ status, code }) {
  return (status === null && code !== "cancelled") || GATEWAY_STATUSES.includes(status);
}
