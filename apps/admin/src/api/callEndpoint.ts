import {
  buildRequest,
  type Endpoint,
  type RequestOf,
  type ResponseOf,
} from '@pasyal/core/contracts/endpoint';
import { errorResponseSchema } from '@pasyal/core/contracts/errors';
import axios, { AxiosError, type AxiosRequestConfig } from 'axios';
import { RequestError } from './RequestError';
import { getToken } from './tokenStorage';

const REQUEST_TIMEOUT_MS = 30_000;
const FILE_TIMEOUT_MS = 300_000;

/** Returns the URL of a path on the API server, such as an image's `/media/…`. */
export function getApiUrl(path: string): string {
  return __API_URL__ + path;
}

async function convertToRequestError({ code, response }: AxiosError): Promise<RequestError> {
  if (!response) return new RequestError(code === AxiosError.ECONNABORTED ? 'TIMEOUT' : 'OFFLINE');
  const { data } = response;
  // The refusal of a download arrives as a Blob too.
  const isJsonBlob = data instanceof Blob && data.type.startsWith('application/json');
  const body = errorResponseSchema.safeParse(
    isJsonBlob ? JSON.parse(await data.text()) : data,
  ).data;
  return new RequestError(body?.code ?? 'INTERNAL_ERROR', body?.details);
}

/** Rejects with a RequestError, which `getErrorMessage` turns into the operator's words. */
export async function callEndpoint<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  config?: AxiosRequestConfig,
): Promise<ResponseOf<E>> {
  const token = getToken();
  try {
    const response = await axios.request<ResponseOf<E>>({
      ...buildRequest(endpoint, request),
      baseURL: __API_URL__,
      timeout: REQUEST_TIMEOUT_MS,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      ...config,
    });
    return response.data;
  } catch (error) {
    throw axios.isAxiosError(error) ? await convertToRequestError(error) : error;
  }
}

/** Sends `file` and the fields of `request` as multipart/form-data. */
export async function uploadFile<E extends Endpoint & { maxUploadBytes: number }>(
  endpoint: E,
  request: RequestOf<E>,
  file: File,
  config?: AxiosRequestConfig,
): Promise<ResponseOf<E>> {
  if (file.size > endpoint.maxUploadBytes)
    throw new RequestError('PAYLOAD_TOO_LARGE', { maxBytes: endpoint.maxUploadBytes });
  const data = axios.toFormData({ ...buildRequest(endpoint, request).data, file });
  return callEndpoint(endpoint, request, { data, timeout: FILE_TIMEOUT_MS, ...config });
}

/** Saves the response of `endpoint` to the operator's computer as `fileName`. */
export async function downloadFile<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  fileName: string,
): Promise<void> {
  const content = await callEndpoint(endpoint, request, {
    responseType: 'blob',
    timeout: FILE_TIMEOUT_MS,
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content as Blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
