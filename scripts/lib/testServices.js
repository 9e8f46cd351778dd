import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const LOOPBACK = '127.0.0.1';
const START_DEADLINE_MS = 120_000;
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

/** Looks on PATH, and where Debian keeps PostgreSQL's programs. */
export function findProgram(name) {
  const versions = fs.existsSync(DEBIAN_POSTGRES) ? fs.readdirSync(DEBIAN_POSTGRES) : [];
  return [
    ...process.env.PATH.split(delimiter),
    ...versions.map((version) => join(DEBIAN_POSTGRES, version, 'bin')),
  ]
    .map((folder) => join(folder, name))
    .find((path) => fs.existsSync(path));
}

function requireProgram(name, product) {
  const path = findProgram(name);
  if (!path) throw new Error(`Install ${product}, and put its \`${name}\` program on PATH.`);
  return path;
}

async function freePorts(count) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, LOOPBACK));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Starts a server that works in `folder`. Its `stop` also removes the folder. */
async function launch({ program, args, folder, options, stopSignal, probe }) {
  const logFile = join(folder, 'output.log');
  const log = fs.openSync(logFile, 'w');
  let child, exited;

  async function end(signal) {
    child.kill(signal);
    await exited;
  }
  async function stop() {
    await end(stopSignal);
    fs.rmSync(folder, { recursive: true, force: true });
  }
  async function start() {
    child = spawn(program, args, { cwd: folder, stdio: ['ignore', log, log], ...options });
    exited = once(child, 'exit');
    const deadline = Date.now() + START_DEADLINE_MS;
    while (child.exitCode === null && Date.now() < deadline) {
      const [{ status }] = await Promise.allSettled([probe()]);
      if (status === 'fulfilled') return;
      await sleep(100);
    }
    const output = fs.readFileSync(logFile, 'utf8');
    await stop();
    throw new Error(`${program} did not start:\n${output}`);
  }

  await start();
  return { stop, restart: (signal) => end(signal).then(start) };
}

/** A throw-away PostgreSQL on loopback, with its default settings. */
export async function startPostgres() {
  const initdb = fs.realpathSync(requireProgram('initdb', 'PostgreSQL'));
  const folder = fs.mkdtempSync(join(tmpdir(), 'spotting-postgres-'));
  const password = randomUUID();
  fs.writeFileSync(join(folder, 'password'), password);

  // PostgreSQL refuses to run as root.
  const idOfNobody = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  const options = process.getuid?.() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : {};
  if (options.uid) fs.chownSync(folder, options.uid, options.gid);
  const setUp = '-D data -U postgres -A scram-sha-256 --pwfile=password -E UTF8 --no-locale -N';
  execFileSync(initdb, setUp.split(' '), { cwd: folder, ...options });

  const [port] = await freePorts(1);
  const url = `postgres://postgres:${password}@${LOOPBACK}:${port}/postgres`;
  const { default: pg } = await import('pg');
  const running = await launch({
    program: join(initdb, '../postgres'),
    args: ['-D', 'data', '-h', LOOPBACK, '-p', port, '-k', '', '-N', 300].map(String),
    folder,
    options,
    stopSignal: 'SIGQUIT',
    async probe() {
      const client = new pg.Client(url);
      await client.connect();
      await client.end();
    },
  });
  return { env: { TEST_DATABASE_URL: url }, ...running };
}

/** A throw-away SeaweedFS on loopback, as an S3 server. Its users make their own buckets. */
export async function startS3() {
  const program = requireProgram('weed', 'SeaweedFS');
  const folder = fs.mkdtempSync(join(tmpdir(), 'spotting-s3-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  fs.writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const portNames = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = await freePorts(portNames.length);
  const flags = {
    ...Object.fromEntries(portNames.map((name, index) => [name, ports[index]])),
    dir: folder,
    ip: LOOPBACK,
    'ip.bind': LOOPBACK,
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
    's3.localSocket': join(folder, 's3.sock'),
    'filer.localSocket': join(folder, 'filer.sock'),
    'master.telemetry': false,
    // Every bucket takes several volumes.
    'master.volumeSizeLimitMB': 64,
    'volume.max': 2000,
    'volume.minFreeSpace': '100MiB',
  };
  const endpoint = `http://${LOOPBACK}:${ports[0]}`;
  const { S3Client, CreateBucketCommand, PutObjectCommand } = await import('@aws-sdk/client-s3');
  const client = new S3Client({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
  });
  const { stop } = await launch({
    program,
    args: ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
    folder,
    stopSignal: 'SIGKILL',
    // It answers some seconds before it can store anything.
    async probe() {
      const Bucket = randomUUID();
      await client.send(new CreateBucketCommand({ Bucket }));
      await client.send(new PutObjectCommand({ Bucket, Key: 'probe', Body: 'ready' }));
    },
  });
  client.destroy();
  return {
    env: {
      TEST_S3_ENDPOINT: endpoint,
      TEST_S3_ACCESS_KEY: accessKey,
      TEST_S3_SECRET_KEY: secretKey,
    },
    stop,
  };
}
