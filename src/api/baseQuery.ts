import {retry, type BaseQueryFn} from '@reduxjs/toolkit/query';
import axios from 'axios';
import type {Services} from '../services';
import {getProblem, type ApiError} from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_READ_RETRY_COUNT = 2;

interface Request {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

/** The part of the store that requests depend on. */
interface RequestState {
  session: {token: string | null};
  connection: {isNetworkConnected: boolean};
}

const sendRequest: BaseQueryFn<Request, unknown, ApiError> = async (
  {url, method = 'GET', params, headers, body},
  {extra, getState, signal},
) => {
  const {session, connection} = getState() as RequestState;
  if (!connection.isNetworkConnected) {
    return {error: {code: 'no_response'}};
  }

  try {
    const response = await axios.request({
      baseURL: (extra as Services).apiBaseUrl,
      url,
      method,
      params,
      // Without a body, axios would label a POST as a form, which the server refuses.
      data: method === 'GET' ? undefined : (body ?? {}),
      headers: {
        ...(session.token && {Authorization: `Bearer ${session.token}`}),
        ...headers,
      },
      timeout: REQUEST_TIMEOUT_MS,
      signal,
    });
    return {data: response.data};
  } catch (error) {
    if (!axios.isAxiosError(error)) {
      throw error;
    }
    // A response without problem details comes from a proxy, not from the server.
    return {
      error: getProblem(error.response?.data) ?? {code: 'no_response'},
    };
  }
};

/** Retries reads that an overloaded server refused. A write is repeated only by the user. */
export const baseQuery = retry(sendRequest, {
  retryCondition: (error, _request, {attempt, baseQueryApi}) =>
    baseQueryApi.type === 'query' &&
    getProblem(error)?.code === 'service_unavailable' &&
    attempt <= MAX_READ_RETRY_COUNT,
});
