import pino from 'pino';

/** An error's message can quote what a user sent, so only its kind and place are kept. */
const describeError = ({ name, code, stack = '' }) => ({
  name,
  code,
  frames: stack
    .split('\n')
    .filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line))
    .map((line) => line.trim()),
});

/** JSON lines, on standard output unless given a stream. Errors go in the field `error`. */
export const createLog = (stream) =>
  pino(
    {
      base: { pid: process.pid },
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { error: describeError },
    },
    stream,
  );
