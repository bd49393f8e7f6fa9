import {
  ApiError,
  apiFailureSchema,
  COMMAND_TIMEOUT_MS,
  endpoints,
  pathParamsOf,
  type Endpoint,
} from '@fobless/protocol';
import axios, {isAxiosError, type AxiosRequestConfig} from 'axios';
import type {Transport} from './Transport';

/** The server holds a command's request open until the command's deadline. */
const TIMEOUT_MS = COMMAND_TIMEOUT_MS + 5000;

function requestFor(
  {method, path}: Endpoint,
  input: Record<string, unknown>,
): AxiosRequestConfig {
  const rest = {...input};
  let url = path;
  for (const name of pathParamsOf({path})) {
    url = url.replace(`:${name}`, encodeURIComponent(String(rest[name])));
    delete rest[name];
  }
  if (method === 'GET') {
    return {method, url, params: rest};
  }
  // Some proxies refuse a DELETE that has a body.
  const bare = method === 'DELETE' && Object.keys(rest).length === 0;
  return {method, url, data: bare ? undefined : rest};
}

/** An axios error holds the request and its bearer token, so nothing of it is passed on. */
function toApiError(error: unknown): ApiError {
  const body: unknown = isAxiosError(error) ? error.response?.data : undefined;
  const {data: failure} = apiFailureSchema.safeParse(body);
  // Any other answer is a proxy's or a captive portal's, whose 401 must not end the session.
  return failure
    ? new ApiError(failure.code, failure)
    : new ApiError('unreachable');
}

export function httpCalls(baseURL: string): Transport['call'] {
  const http = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    responseType: 'json',
    transitional: {silentJSONParsing: false},
  });
  return async (name, input, token) => {
    try {
      const response = await http.request<unknown>({
        ...requestFor(endpoints[name], input),
        headers: token === null ? {} : {Authorization: `Bearer ${token}`},
      });
      return response.data;
    } catch (error) {
      throw toApiError(error);
    }
  };
}
