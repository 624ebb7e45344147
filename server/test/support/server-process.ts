import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { SERVER_DIRECTORY } from '../../src/server-paths';

const SOURCE_COMMAND = [process.execPath, '--require', '@swc-node/register', 'src/main.ts'];

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs the real server, models included, as a child process. Rejects with its output if it fails to start. */
export async function startServerProcess(
  environment: Record<string, string>,
  [executable = '', ...commandArguments] = SOURCE_COMMAND,
) {
  const port = environment.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(executable, commandArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: port, PUBLIC_URL: url, RATES_URL: '', ...environment },
  });
  const closed = once(child, 'close');

  let output = '';
  await new Promise<void>((resolve, reject) => {
    const appendOutput = (chunk: Buffer) => {
      output += chunk;
      if (chunk.includes('is listening')) {
        resolve();
      }
    };
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    closed.then(() => reject(new Error(output.trim())), reject);
  });

  return {
    url,
    pid: child.pid,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await closed;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
