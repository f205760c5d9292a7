import axios, {type AxiosRequestConfig} from 'axios';
import type {Endpoint} from '../../domain/endpoint';
import {errorResponse} from '../../domain/errors';
import {SECOND} from '../../domain/time';
import {buildApi, type Api, type RequestOptions} from './api';
import {ApiError, unavailable} from './apiError';

const multipart = (
  fields: Record<string, unknown>,
  part: string,
  file: RequestOptions['file'],
) => {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) =>
    form.append(name, String(value)),
  );
  form.append(part, file as Blob);
  return form;
};

const requestFor = (
  {method, path, filePart}: Endpoint,
  input: Record<string, unknown>,
  {token, language, idempotencyKey, file, onProgress}: RequestOptions,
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
    const {data: reply} = errorResponse.safeParse(response?.data);
    throw response && reply && response.status < 500
      ? new ApiError(response.status, reply)
      : unavailable();
  });

  return buildApi(endpoint => async (input, options = {}) => {
    const {data, headers} = await http.request(
      requestFor(endpoint, input, options),
    );
    options.onServerTime?.(new Date(headers.date));
    return endpoint.status === 204 ? undefined : data;
  });
};
