import { execFileSync, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { makeCertificates } from './certificates';

const SOURCES = 'modules/panel-link/android/src/main/java/app/pilotlight/link';
const JVM_OPTIONS = [
  '-Djdk.net.hosts.file=test/native/jvm/hosts',
  // Android's BoringSSL does not send this extension, with which OpenSSL withholds an MD5 certificate.
  '-Djdk.tls.client.disableExtensions=signature_algorithms_cert',
];
const OKHTTP = process.env.OKHTTP_CLASSPATH ?? '/usr/share/java/okhttp.jar:/usr/share/java/okio.jar';

const toForm = (values) =>
  new URLSearchParams(
    Object.entries(values)
      .filter(([, value]) => value !== null)
      .map(([name, value]) => [name, typeof value === 'object' ? toForm(value) : value]),
  ).toString();

/** Compiles the Android module's Java and offers it, in a JVM, as JavaScript sees the native module. */
export function startJvmLink() {
  const folder = mkdtempSync(join(tmpdir(), 'panel-link-'));
  const sources = readdirSync(SOURCES).flatMap((name) => (name.endsWith('.java') ? join(SOURCES, name) : []));
  const classPath = `${OKHTTP}:${folder}`;
  // Android 7 has nothing from later Java libraries.
  execFileSync('javac', ['--release', '8', '-cp', OKHTTP, '-d', folder, ...sources]);
  execFileSync('javac', ['-cp', classPath, '-d', folder, 'test/native/jvm/Driver.java']);

  const { certificates, trustOptions } = makeCertificates(folder);
  const jvm = spawn('java', [...trustOptions, ...JVM_OPTIONS, '-cp', classPath, 'Driver'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });

  const events = new EventEmitter().setMaxListeners(0);
  createInterface({ input: jvm.stdout }).on('line', (line) => events.emit(...JSON.parse(line)));

  const command = (name) => async (id, call) => {
    jvm.stdin.write(`${toForm({ function: name, id, ...call })}\n`);
  };
  const exchange = (name) => async (id, call) => {
    const [[outcome]] = await Promise.all([once(events, `outcome ${id}`), command(name)(id, call)]);
    return outcome;
  };

  return {
    folder,
    certificates,
    link: {
      request: exchange('request'),
      download: exchange('download'),
      upload: exchange('upload'),
      cancel: command('cancel'),
      openSocket: command('openSocket'),
      sendText: command('sendText'),
      closeSocket: command('closeSocket'),
      addListener: (name, listener) => events.on(name, listener),
    },
    async stop() {
      jvm.stdin.end();
      await once(jvm, 'exit');
      rmSync(folder, { recursive: true });
    },
  };
}
