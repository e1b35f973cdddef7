// Preloaded into a server under test: its disk is full while the file named in DISK_FULL exists.
const fs = require('node:fs');

const { writeSync } = fs;
fs.writeSync = (descriptor, ...rest) => {
  if (fs.existsSync(process.env.DISK_FULL) && fs.fstatSync(descriptor).isFile()) {
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  }
  return writeSync(descriptor, ...rest);
};
