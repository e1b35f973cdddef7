import { Duplex } from 'node:stream';

const [QUERY, SYNC, TERMINATE] = Buffer.from('QSX');

/** The length of the first batch that expects a reply, or 0 while it is incomplete. */
function batchLength(bytes) {
  for (let at = 0; at + 5 <= bytes.length;) {
    const type = bytes[at];
    // The startup message alone has no type byte.
    at += type === 0 ? bytes.readUInt32BE(at) : 1 + bytes.readUInt32BE(at + 1);
    if (at > bytes.length) return 0;
    if (type === 0 || type === QUERY || type === SYNC || type === TERMINATE) return at;
  }
  return 0;
}

/** What `pg` takes for a socket: it hands whole batches to `send`, and null at its end. */
export class Session extends Duplex {
  #send;
  #pending = Buffer.alloc(0);

  constructor(send) {
    super();
    this.#send = send;
  }

  setNoDelay() {}
  ref() {}
  connect() {
    process.nextTick(() => this.emit('connect'));
  }

  _read() {}

  _writev(writes, done) {
    let bytes = Buffer.concat([this.#pending, ...writes.map(({ chunk }) => chunk)]);
    for (let length; (length = batchLength(bytes)); bytes = bytes.subarray(length)) {
      if (bytes[length - 5] === TERMINATE && bytes[length - 1] === 4) this.destroy();
      else this.#send(new Uint8Array(bytes.subarray(0, length)));
    }
    this.#pending = bytes;
    done();
  }

  _final() {
    this.destroy();
  }

  _destroy(error, done) {
    this.#send(null);
    done(error);
  }
}
