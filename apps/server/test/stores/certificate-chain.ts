import jwt from 'jsonwebtoken';
import jsrsasign from 'jsrsasign';
import { generateKeyPairSync } from 'node:crypto';

/** Apple's library requires these marker extensions on the intermediate and leaf certificates. */
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: { null: '' } };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: { null: '' } };
const CERTIFICATE_AUTHORITY = { extname: 'basicConstraints', cA: true };

export function generateEcKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function issueCertificate(name: string, extensions: object[], issuer?: { name: string; privateKey: string }) {
  const { publicKey, privateKey } = generateEcKeyPair();
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '490101000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, der: Buffer.from(certificate.getEncodedHex(), 'hex') };
}

/** Creates a new three-certificate chain with the structure of the App Store's. */
export function createCertificateChain() {
  const root = issueCertificate('Test Root', [CERTIFICATE_AUTHORITY]);
  const intermediate = issueCertificate(
    'Test Intermediate',
    [CERTIFICATE_AUTHORITY, INTERMEDIATE_MARKER],
    root,
  );
  const leaf = issueCertificate('Test Leaf', [LEAF_MARKER], intermediate);
  const x5c = [leaf, intermediate, root].map((certificate) => certificate.der.toString('base64'));

  return {
    rootCertificate: root.der,
    signPayload: (payload: object): string =>
      jwt.sign({ signedDate: Date.now(), ...payload }, leaf.privateKey, {
        algorithm: 'ES256',
        header: { x5c },
      }),
  };
}
