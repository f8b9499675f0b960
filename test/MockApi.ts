import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { httpClient, SERVER_TIME_HEADER } from '../src/network/httpClient';

import { SERVER_TIME } from './fixtures';

interface RecordedRequest {
  /** The method and path, such as "GET /schedule". */
  route: string;
  body: unknown;
  params: Record<string, string> | undefined;
  authorization: unknown;
}

type Handler = (request: RecordedRequest) => { status: number; data: unknown } | 'drop' | 'stall';

/** Answers the app's requests with fixtures. A route with no handler gets a 404. */
export class MockApi {
  private readonly handlers = new Map<string, Handler>();
  private readonly requests: RecordedRequest[] = [];
  private readonly createdAt = Date.now();

  constructor() {
    httpClient.defaults.adapter = config => this.answerRequest(config);
  }

  setResponse<Data>(route: string, data: Data | ((request: RecordedRequest) => Data)): this {
    this.handlers.set(route, request => ({
      status: 200,
      data: data instanceof Function ? data(request) : data,
    }));
    return this;
  }

  setProblem(route: string, status: number, code: string): this {
    this.handlers.set(route, () => ({ status, data: { code } }));
    return this;
  }

  dropRequests(route: string): this {
    this.handlers.set(route, () => 'drop');
    return this;
  }

  /** Leaves each request unanswered until its timeout. */
  stallRequests(route: string): this {
    this.handlers.set(route, () => 'stall');
    return this;
  }

  listRequests(route: string): RecordedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  listBodies(route: string): unknown[] {
    return this.listRequests(route).map(request => request.body);
  }

  private async answerRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      route,
      body,
      params: config.params,
      authorization: config.headers.Authorization,
    };
    this.requests.push(request);

    const result = this.handlers.get(route)?.(request) ?? {
      status: 404,
      data: { code: 'notFound' },
    };
    if (result === 'drop') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (result === 'stall') {
      await new Promise(resolve => setTimeout(resolve, config.timeout));
      throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED, config);
    }
    const serverTime = new Date(
      Date.parse(SERVER_TIME) + Date.now() - this.createdAt,
    ).toISOString();
    const response = {
      ...result,
      statusText: '',
      headers: { [SERVER_TIME_HEADER]: serverTime },
      config,
    };
    if (result.status >= 400) {
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  }
}
