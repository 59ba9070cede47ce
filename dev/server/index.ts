export { createTemporaryDatabase, type TemporaryDatabase } from './database';
export { startDevServer, type DevServer, type DevServerOptions } from './dev-server';
