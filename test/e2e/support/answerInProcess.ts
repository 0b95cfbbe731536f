import type { Route } from '@playwright/test';
import type { Driver } from '../../support/driver';

export const CALLABLE_URL = /\/(us-central1|api)\/\w+$/;

/** Answers a page's call with the real function run here, where one test can change its settings. */
export async function answerInProcess(route: Route, { fire }: Driver) {
  const request = route.request();
  const headers = await request.allHeaders();
  const claims = headers.authorization?.split('.')[1];
  const token = claims && JSON.parse(Buffer.from(claims, 'base64url').toString());
  try {
    const result = await fire(request.url().split('/').at(-1), {
      data: request.postDataJSON().data,
      auth: token && { uid: token.sub, token },
      rawRequest: { headers, ip: '127.0.0.1' },
    });
    await route.fulfill({ json: { result } });
  } catch (error) {
    if (!error.httpErrorCode) throw error;
    await route.fulfill({ status: error.httpErrorCode.status, json: { error } });
  }
}
