import axios, {type AxiosRequestConfig} from 'axios';
import type {Call} from '../../domain/call';
import {errorReply} from '../../domain/refusal';
import {SECOND} from '../../domain/time';
import {buildApi, type Api, type CallOptions} from './api';
import {ApiError, unavailable} from './apiError';

const multipart = (fields: Record<string, unknown>, part: string, file: CallOptions['file']) => {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, String(value)));
  form.append(part, file as Blob);
  return form;
};

const requestFor = (
  {method, path, filePart}: Call,
  input: Record<string, unknown>,
  {token, language, idempotencyKey, file, onProgress}: CallOptions,
): AxiosRequestConfig => {
  const rest = {...input};
  const url = path.replace(/:(\w+)/g, (_, name: string) => {
    delete rest[name];
    return encodeURIComponent(String(input[name]));
  });
  return {
    method,
    url,
    headers: {
      Authorization: token && `Bearer ${token}`,
      'Accept-Language': language,
      'Idempotency-Key': idempotencyKey,
    },
    ...(method === 'get' || method === 'delete'
      ? {params: rest}
      : {data: filePart ? multipart(rest, filePart, file) : rest}),
    onUploadProgress: onProgress && (event => onProgress(event.progress ?? 0)),
  };
};

export const createHttpApi = (baseURL: string): Api => {
  const http = axios.create({
    baseURL,
    timeout: 15 * SECOND,
    // A Wi-Fi sign-in page answers 200 too, and must not pass for data.
    responseType: 'json',
    transitional: {silentJSONParsing: false},
  });

  http.interceptors.response.use(undefined, (error: unknown) => {
    const response = axios.isAxiosError(error) ? error.response : undefined;
    const {data: reply} = errorReply.safeParse(response?.data);
    throw response && reply && response.status < 500
      ? new ApiError(response.status, reply)
      : unavailable();
  });

  return buildApi(call => async (input, options = {}) => {
    const {data, headers} = await http.request(requestFor(call, input, options));
    options.onServerTime?.(new Date(headers.date));
    return call.status === 204 ? undefined : data;
  });
};
