import path from 'node:path';
import { getStack } from '../../e2e/support/fixtures.mjs';

const DAY_MS = 24 * 60 * 60_000;
const AFTERNOON_UTC_MS = 20.5 * 60 * 60_000;

/** The last time before the stack started that it was afternoon in the sample agency's zone. */
export function getSceneTime() {
  const { startedAt } = getStack();
  return new Date(startedAt - ((startedAt - AFTERNOON_UTC_MS) % DAY_MS));
}

/** The file that holds the storage of the signed-in phone `phoneName`. */
export const getPhonePath = phoneName =>
  path.join(getStack().directory, 'phones', `${phoneName}.json`);
