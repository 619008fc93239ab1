import { PAYMENT_WEBHOOK_PATH } from '@zaure/server/lib/paymentProvider';
import type { Request } from 'express';
import { createHmac, timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

const SIGNATURE_HEADER = 'x-fake-provider-signature';
const WEBHOOK_SECRET = 'fake-provider-webhook-secret';

interface Webhook {
  body: string;
  headers: Record<string, string>;
}

function signBody(body: Buffer | string): string {
  return createHmac('sha512', WEBHOOK_SECRET).update(body).digest('hex');
}

export function createWebhook(ref: string): Webhook {
  // The indentation fails a receiver that checks re-serialized JSON instead of the raw body.
  const body = JSON.stringify({ event: 'payment.updated', ref }, null, 2);
  return {
    body,
    headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: signBody(body) },
  };
}

export function parseWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): string | undefined {
  const expectedSignature = Buffer.from(signBody(rawBody));
  const signature = Buffer.from(String(headers[SIGNATURE_HEADER]));
  const isValid =
    signature.length === expectedSignature.length && timingSafeEqual(signature, expectedSignature);
  return isValid ? JSON.parse(rawBody.toString()).ref : undefined;
}

/** Posts over loopback to the server process that is handling `request`. */
export async function deliverWebhook(request: Request, ref: string): Promise<void> {
  const url = `http://127.0.0.1:${request.socket.localPort}${PAYMENT_WEBHOOK_PATH}`;
  const response = await fetch(url, { method: 'POST', ...createWebhook(ref) });
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(`Webhook for ref ${ref} got status ${response.status}: ${responseText}`);
  }
}
