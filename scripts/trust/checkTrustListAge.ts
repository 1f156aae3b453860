import { runCommand } from '../support/command';
import { assertTrustListFresh } from './trustListAge';
import { BUNDLED_TRUST_LIST_PATH, readTrustList } from './trustListFile';

runCommand(() => {
  const { version, updatedAt } = readTrustList(BUNDLED_TRUST_LIST_PATH);
  assertTrustListFresh(process.env.EAS_BUILD_PROFILE, updatedAt, new Date());
  console.log(`Trust list version ${version}`);
});
