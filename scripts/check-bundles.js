// Checks the Hermes bundles that `expo export --source-maps` wrote to mobile/dist.
const assert = require("node:assert/strict");
const { readFileSync, statSync } = require("node:fs");
const path = require("node:path");

// An export without source maps embeds 1.25 MB of debug data, and must stay under 7.5 MB too.
const MAX_BUNDLE_BYTES = 6_200_000;
// The root of zod is Zod 4, which bundles all its locales. The app imports "zod/v3".
const OVERSIZED_SOURCE = /\/zod\/v4\/|\/lucide-react-native\.m?js$/;
const NON_PRODUCTION_SOURCE = /^\/mobile\/(dev|test)\/|^\/mobile\/.*__tests__/;

const outputDirectory = path.join(__dirname, "..", "mobile", "dist");

function readJson(fileName) {
  return JSON.parse(readFileSync(path.join(outputDirectory, fileName), "utf8"));
}

for (const platform of ["android", "ios"]) {
  const { bundle } = readJson("metadata.json").fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const { size } = statSync(path.join(outputDirectory, bundle));

  assert(sources.includes("/mobile/index.js"), `the ${platform} bundle lacks the production entry`);
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE.test(source) || OVERSIZED_SOURCE.test(source)),
    []
  );
  assert(size < MAX_BUNDLE_BYTES, `${platform}: size=${size} exceeds ${MAX_BUNDLE_BYTES} bytes`);
  console.log(`${platform}: ${size} bytes, ${sources.length} modules`);
}
