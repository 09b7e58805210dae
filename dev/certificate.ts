import {generate} from 'selfsigned';

const VALIDITY_MS = 365 * 24 * 60 * 60_000;
const DNS_NAME_TYPE = 2;
const IP_ADDRESS_TYPE = 7;

interface CertificatePair {
  certificate: string;
  privateKey: string;
}

/** Returns a self-signed PEM certificate for localhost and 127.0.0.1. */
export async function createCertificate(): Promise<CertificatePair> {
  const pems = await generate([{name: 'commonName', value: 'localhost'}], {
    keyType: 'ec',
    curve: 'P-256',
    algorithm: 'sha256',
    notAfterDate: new Date(Date.now() + VALIDITY_MS),
    extensions: [
      {name: 'basicConstraints', cA: false},
      {name: 'extKeyUsage', serverAuth: true},
      {
        name: 'subjectAltName',
        altNames: [
          {type: DNS_NAME_TYPE, value: 'localhost'},
          {type: IP_ADDRESS_TYPE, ip: '127.0.0.1'},
        ],
      },
    ],
  });
  return {certificate: pems.cert, privateKey: pems.private};
}
