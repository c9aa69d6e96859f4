import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the production entry point. Rejects with its output if it exits before it listens. */
export async function startServerProcess(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { NODE_ENV: 'production', HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  let output = '';
  child.stderr.on('data', (chunk) => (output += chunk));
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const listeningUrl = output.match(/listening at (http:[^"]+)"/)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
    void exitCode.then((code) => reject(new Error(`Exit code ${code}: ${output}`)));
  });

  return {
    url,
    pid: child.pid!,
    readOutput: () => output,
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
