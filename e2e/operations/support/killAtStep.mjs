// Loaded into a command, to kill it just after its Nth change to a file's name or its Nth long step in PostgreSQL.
import files from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { Socket } from 'node:net';
import process from 'node:process';

let stepsLeft = Number(process.env.KILL_AT_STEP);
const step = () => --stepsLeft === 0 && process.kill(process.pid, 'SIGKILL');

for (const name of ['rename', 'rm']) {
  const change = files[name];
  files[name] = (...args) => change(...args).then(step);
}
syncBuiltinESMExports();

const { write } = Socket.prototype;
Socket.prototype.write = function (bytes, ...rest) {
  if (/insert into "jobCards"|analyze "/.test(String(bytes))) step();
  return write.call(this, bytes, ...rest);
};
