// Fails unless the Android and iOS bundles in the given export directory hold nothing from dev/.
import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";

const exportDirectory = process.argv[2];

for (const platform of ["android", "ios"]) {
  const [sourceMapPath] = globSync(`${exportDirectory}/_expo/static/js/${platform}/*.map`);
  assert(sourceMapPath, `No source map for platform=${platform} in ${exportDirectory}`);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8"));

  assert(sources.includes("/src/App.jsx"), `${sourceMapPath} does not list /src/App.jsx`);
  assert.deepEqual(
    sources.filter((source) => source.startsWith("/dev/")),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
