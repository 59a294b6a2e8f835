import { addMember, createShop } from '../../../server/test/support/shop';
import { startServer } from '../../../server/test/support/testServer';

const server = await startServer();
const shop = await createShop(server);
process.once('disconnect', () => void server.stop());
process.send({
  url: server.url,
  ios: await addMember(shop, 'operator'),
  android: await addMember(shop, 'operator'),
});
