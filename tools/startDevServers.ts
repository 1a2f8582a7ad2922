import getPort, { portNumbers } from 'get-port';
import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { createInterface } from 'node:readline';

function startExpo(expoArguments: string[], stdio: StdioOptions): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...expoArguments], {
    stdio,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}

function printPreviewOutput({ stdout, stderr }: ChildProcess): void {
  for (const input of [stdout, stderr].filter((stream) => stream !== null)) {
    createInterface({ input }).on('line', (line) => {
      if (line.trim() !== '') console.log(`[preview] ${line}`);
    });
  }
}

/** The phone's server inherits the terminal, so that its QR code and key commands work. */
async function startDevServers(): Promise<void> {
  const phonePort = await getPort({ port: portNumbers(8081, 8181) });
  const previewPort = await getPort({ port: portNumbers(phonePort + 1, 8182) });
  console.log(`Browser preview: http://localhost:${previewPort}`);
  console.log(`With sample data: http://localhost:${previewPort}/?scenario=sample\n`);

  const previewServer = startExpo(['--port', String(previewPort), 'dev'], 'pipe');
  const phoneServer = startExpo(['--dev-client', '--port', String(phonePort)], 'inherit');
  printPreviewOutput(previewServer);

  function stopServers(): void {
    previewServer.kill();
    phoneServer.kill();
  }

  for (const server of [previewServer, phoneServer]) {
    server.on('exit', (exitCode) => {
      process.exitCode ||= exitCode ?? 0;
      stopServers();
    });
  }
  process.on('SIGINT', stopServers);
  process.on('SIGTERM', stopServers);
}

void startDevServers();
