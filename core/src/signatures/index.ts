export * from './signatureImage';
export * from './signaturePath';
export * from './snapshotChecksum';
