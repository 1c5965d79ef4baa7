export const PROJECT_ID = 'demo-parvadeep';

export const BASE_PORTS = { app: 8081, firestore: 8080, auth: 9099, functions: 5001 };
export type Ports = typeof BASE_PORTS;

/** An offset shifts every port alike, so that several checkouts can run at once. */
export const portsAt = (offset: number): Ports => ({
  app: BASE_PORTS.app + offset,
  firestore: BASE_PORTS.firestore + offset,
  auth: BASE_PORTS.auth + offset,
  functions: BASE_PORTS.functions + offset,
});
