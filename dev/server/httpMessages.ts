import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';

export interface HttpRequest {
  /** The method and path, such as `POST /trial`. */
  route: string;
  headers: Record<string, unknown>;
  body: unknown;
}

export interface HttpResponse {
  status: number;
  body: object | string;
}

export function toHttpRequest(config: InternalAxiosRequestConfig): HttpRequest {
  const { method = 'get', url = '/', headers } = config;
  return {
    route: `${method.toUpperCase()} ${url}`,
    headers: { ...headers.toJSON() },
    body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
  };
}

export function toAxiosResponse(
  { status, body }: HttpResponse,
  config: InternalAxiosRequestConfig,
): AxiosResponse<string> {
  const data = typeof body === 'string' ? body : JSON.stringify(body);
  return { status, statusText: '', headers: {}, data, config };
}
