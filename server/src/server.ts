import type { Config } from './config';
import { buildApp } from './http/app';
import { openServices, type Services } from './services';

export interface RunningServer {
  url: string;
  services: Services;
  /** Lets the requests under way finish, then closes the database. */
  stop: () => Promise<void>;
}

export async function runServer(config: Config, given?: Partial<Services>): Promise<RunningServer> {
  const services = await openServices(config, given);
  try {
    const app = await buildApp(services);
    const url = await app.listen({ host: config.HOST, port: config.PORT });
    const stop = async (): Promise<void> => {
      // A connection that was busy when closing began would be kept alive for over a minute.
      const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
      await app.close().finally(() => clearInterval(sweep));
      await services.database.close();
    };
    return { url, services, stop };
  } catch (error) {
    await services.database.close();
    throw error;
  }
}
