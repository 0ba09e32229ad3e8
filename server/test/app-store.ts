import { execFileSync } from 'node:child_process';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SignJWT } from 'jose';

export interface SigningChain {
  rootFile: string;
  sign(payload: Record<string, unknown>): Promise<string>;
}

/** A certificate chain shaped like Apple's, with the marker extensions that its library looks for. */
export function signingChain(dir: string): SigningChain {
  const issue = (name: string, extensions: string[], issuer?: string): string => {
    const key = ['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256', '-nodes', '-keyout', `${name}.key`];
    const signer = issuer ? ['-CA', `${issuer}.pem`, '-CAkey', `${issuer}.key`] : [];
    const added = extensions.flatMap((extension) => ['-addext', extension]);
    const certificate = ['-subj', `/CN=Test ${name}`, '-days', '2', '-out', `${name}.pem`];
    execFileSync('openssl', ['req', '-x509', ...key, ...certificate, ...signer, ...added], {
      cwd: dir,
      stdio: 'pipe',
    });
    return new X509Certificate(readFileSync(path.join(dir, `${name}.pem`))).raw.toString('base64');
  };
  const x5c = [
    issue('root', []),
    issue('intermediate', ['1.2.840.113635.100.6.2.1=DER:0500'], 'root'),
    issue('leaf', ['1.2.840.113635.100.6.11.1=DER:0500'], 'intermediate'),
  ].reverse();
  const key = createPrivateKey(readFileSync(path.join(dir, 'leaf.key')));
  return {
    rootFile: path.join(dir, 'root.pem'),
    sign: (payload) => new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(key),
  };
}
