import axios from 'axios';
import { z } from 'zod';

/** @typedef {import('./generated/schema').components['schemas']} Schemas */

const REQUEST_TIMEOUT_MS = 8000;

// A captive portal can answer 200 with a page of its own.
const verdictSchema = z.object({
  status: z.enum(['active', 'expired', 'pending', 'revoked', 'invalid']),
  kind: z.enum(['lifetime', 'yearly']),
  expiresAt: z.int().nullable(),
});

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
        const response = await axios.post('/v1/purchases/verify', request, {
          baseURL: apiUrl,
          timeout: REQUEST_TIMEOUT_MS,
        });
        return verdictSchema.parse(response.data);
      } catch {
        return null;
      }
    },
  };
}
