import { userInfo } from 'node:os';
import pg from 'pg';

// libpq, which the server uses, has these defaults for a URL without a host or user; pg does not.
pg.defaults.host = process.platform === 'linux' ? '/var/run/postgresql' : '/tmp';
pg.defaults.user = userInfo().username;

/** Returns the URL of `databaseName` on the PostgreSQL server of DATABASE_URL. */
export const getDatabaseUrl = (databaseName) => {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///wabi');
  url.pathname = `/${databaseName}`;
  return url.href;
};

export const queryDatabase = async (databaseUrl, statement, parameters) => {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return (await client.query(statement, parameters)).rows;
  } finally {
    await client.end();
  }
};
