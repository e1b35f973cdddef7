export function sessionFor(id, { secondsLeft = 3600 } = {}) {
  const iat = Math.floor(Date.now() / 1000);
  const claims = Buffer.from(JSON.stringify({ sub: id, iat, exp: iat + secondsLeft }));
  return { token: `e30.${claims.toString('base64url')}.unsigned`, user: { id, onboarded: true } };
}
