// Fails if anything from dev/ or test/ is in dist/.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { FIXED_TRANSCRIPT, STAND_IN_STORE, TEST_LOGIN } from '@/dev/fixtures';

const files = readdirSync('dist', { recursive: true, encoding: 'utf8' })
  .map((name) => join('dist', name))
  .filter((path) => statSync(path).isFile());

const sourceLists = files.filter((path) => /(\.map|sources\.json)$/.test(path));
const bySource = sourceLists.flatMap((path) =>
  (JSON.parse(readFileSync(path, 'utf8')).sources as string[]).filter((source) =>
    /^\/?(dev|test|bench)\/|^(?!.*node_modules).*\.test\./.test(source),
  ),
);
const byContent = files.filter((path) => {
  const content = readFileSync(path);
  return [FIXED_TRANSCRIPT.en, STAND_IN_STORE, TEST_LOGIN].some((text) => content.includes(text));
});

const strays = [...bySource, ...byContent];
if (strays.length || sourceLists.length < 3) {
  console.error(
    strays.length
      ? `Development code is in the release:\n${strays.join('\n')}`
      : 'dist/ is incomplete.',
  );
  process.exit(1);
}
console.log(`No development code in the ${files.length} files of the release.`);
