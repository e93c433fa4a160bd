import { z } from 'zod';

/** @typedef {import('./generated/schema').components['schemas']} Schemas */

const REQUEST_TIMEOUT_MS = 8000;

// A captive portal can answer 200 with a page of its own.
const verdictSchema = z.object({
  status: z.enum(['active', 'expired', 'pending', 'revoked', 'invalid']),
  kind: z.enum(['lifetime', 'yearly']),
  expiresAt: z.number().int().nullable(),
});

async function postJson(url, body) {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    if (!response.ok) {
      throw new Error(`POST ${url} returned status ${response.status}`);
    }
    return await response.json();
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Without `apiUrl`, the client sends nothing and every verdict is null. */
export function createApiClient(apiUrl) {
  return {
    /**
     * @param {Schemas['VerifyPurchaseRequest']} request
     * @returns {Promise<Schemas['VerifyPurchaseResponse'] | null>} null after a timeout, a network
     * error, an error status or a malformed body.
     */
    async verifyPurchase(request) {
      if (!apiUrl) {
        return null;
      }
      try {
        const url = `${apiUrl.replace(/\/$/, '')}/v1/purchases/verify`;
        return verdictSchema.parse(await postJson(url, request));
      } catch {
        return null;
      }
    },
  };
}
