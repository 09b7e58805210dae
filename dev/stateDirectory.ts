import {randomBytes, X509Certificate} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import type {Environment} from '../server/src/settings';
import {createCertificate} from './certificate';

const OWNER_ONLY = {mode: 0o600};

function isCertificateCurrent(certificatePath: string): boolean {
  return (
    existsSync(certificatePath) &&
    Date.parse(new X509Certificate(readFileSync(certificatePath)).validTo) >
      Date.now()
  );
}

/** Creates the certificate and token secret that are missing, and returns the server's variables for them. */
export async function prepareStateDirectory(
  stateDirectory: string,
): Promise<Environment & {MEDIA_DIRECTORY: string}> {
  const certificatePath = join(stateDirectory, 'certificate.pem');
  const privateKeyPath = join(stateDirectory, 'key.pem');
  const tokenSecretPath = join(stateDirectory, 'token-secret');
  mkdirSync(stateDirectory, {recursive: true});
  if (!existsSync(privateKeyPath) || !isCertificateCurrent(certificatePath)) {
    const {certificate, privateKey} = await createCertificate();
    writeFileSync(privateKeyPath, privateKey, OWNER_ONLY);
    writeFileSync(certificatePath, certificate);
  }
  if (!existsSync(tokenSecretPath)) {
    writeFileSync(tokenSecretPath, randomBytes(32).toString('hex'), OWNER_ONLY);
  }
  return {
    TLS_CERT_FILE: certificatePath,
    TLS_KEY_FILE: privateKeyPath,
    TOKEN_SECRET: readFileSync(tokenSecretPath, 'utf8'),
    MEDIA_DIRECTORY: join(stateDirectory, 'media'),
  };
}
