import { executeSql } from './database.mjs';
import { LOOPBACK_HOST } from './network.mjs';

/**
 * Deletes the resend timer of `email` and the rate limit counters of `email` and of this
 * computer. Seeds and tests sign in more often than the server allows, and it has no bypass.
 */
export async function clearSignInLimits({ settings }, email) {
  await executeSql(
    settings.DATABASE_URL,
    `WITH deleted_codes AS (DELETE FROM sign_in_codes WHERE email = $1)
     DELETE FROM rate_limit_counters WHERE split_part(key, ':', 2) IN ($1, $2)`,
    [email, LOOPBACK_HOST],
  );
}
