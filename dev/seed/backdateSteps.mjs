import { executeSql } from '../stack/database.mjs';

const TIMESTAMP_COLUMNS = [
  { table: 'referrals', column: 'created_at', referralColumn: 'id' },
  { table: 'referrals', column: 'updated_at', referralColumn: 'id' },
  { table: 'referrals', column: 'first_action_at', referralColumn: 'id' },
  { table: 'assignments', column: 'at' },
  { table: 'status_changes', column: 'at' },
  { table: 'flags', column: 'created_at' },
  { table: 'flags', column: 'resolved_at' },
  { table: 'documents', column: 'created_at' },
  { table: 'messages', column: 'created_at' },
  { table: 'notifications', column: 'created_at' },
];

// JavaScript truncates `endedAt` to milliseconds, while the server keeps microseconds.
function buildUpdate({ table, column, referralColumn = 'referral_id' }) {
  return `
    UPDATE ${table} SET ${column} = step."scenarioTime"
    FROM json_to_recordset($1) AS step(
      "referralId" uuid, "startedAt" timestamptz, "endedAt" timestamptz, "scenarioTime" timestamptz
    )
    WHERE ${referralColumn} = step."referralId"
      AND date_trunc('milliseconds', ${column}) BETWEEN step."startedAt" AND step."endedAt"`;
}

/** Moves each timestamp that the server wrote during one of `steps` to that step's `scenarioTime`. */
export async function backdateSteps({ settings }, { steps, now }) {
  for (const timestampColumn of TIMESTAMP_COLUMNS) {
    await executeSql(settings.DATABASE_URL, buildUpdate(timestampColumn), [
      JSON.stringify(steps),
    ]);
  }
  await executeSql(
    settings.DATABASE_URL,
    `UPDATE notifications SET read_at = created_at, email_due_at = NULL
     WHERE referral_id = ANY($1) AND created_at < $2::timestamptz - interval '2 hours'`,
    [steps.map(step => step.referralId), now],
  );
}
