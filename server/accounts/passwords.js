// Password hashing with scrypt. A hash is stored as `scrypt$N$r$p$salt$key`.
import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const deriveKey = promisify(scrypt);

const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;
const SALT_BYTES = 16;

function formatHash(salt, key) {
  return ['scrypt', COST.N, COST.r, COST.p, salt.toString('hex'), key.toString('hex')].join('$');
}

// Verified in place of a missing hash, so that response time does not reveal whether an account exists.
const UNMATCHABLE_HASH = formatHash(randomBytes(SALT_BYTES), randomBytes(KEY_BYTES));

export async function hashPassword(password) {
  const salt = randomBytes(SALT_BYTES);
  return formatHash(salt, await deriveKey(password, salt, KEY_BYTES, COST));
}

export async function verifyPassword(password, passwordHash) {
  const [, N, r, p, salt, expectedKey] = (passwordHash ?? UNMATCHABLE_HASH).split('$');
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  const key = await deriveKey(password, Buffer.from(salt, 'hex'), KEY_BYTES, cost);
  return timingSafeEqual(key, Buffer.from(expectedKey, 'hex'));
}
