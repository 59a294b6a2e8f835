const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { join } = require('node:path');

/** Runs the real server beside Jest, and hands the tests its address and an operator's sign-in. */
module.exports = async () => {
  const server = spawn(process.execPath, ['--import', 'tsx', join(__dirname, 'serveShop.ts')], {
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const [shop] = await once(server, 'message');
  process.env.TEST_SHOP = JSON.stringify(shop);
  server.unref();
  server.channel.unref();
};
