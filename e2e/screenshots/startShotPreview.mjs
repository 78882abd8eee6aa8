import { seedDemo } from '../../dev/server/demo/seedDemo.mjs';
import { startFakeServer } from '../../dev/server/startFakeServer.mjs';
import { startPreview } from '../support/startPreview.mjs';

/** A Tuesday morning in Warsaw, so that every run shows the same working day. */
const NOW = '2027-01-12T08:41:00Z';

/** The preview with the demo data and a fixed clock. `getRecordId` resolves a shot's `record`. */
export async function startShotPreview() {
  let demo;
  async function seedDatabase(options) {
    demo = await seedDemo(options);
  }
  const preview = await startPreview({
    query: { now: NOW },
    startServer: options =>
      startFakeServer({ ...options, initialNow: new Date(NOW), seed: seedDatabase }),
  });

  function getRecordId([entity, key]) {
    return entity === 'user' ? demo.users[key].id : demo.getId(entity, key);
  }
  return { ...preview, getRecordId };
}
