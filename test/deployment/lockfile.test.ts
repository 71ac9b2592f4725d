import { readFileSync } from 'node:fs';

function readJson(path: string) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

test("the functions' own lockfile pins the versions that the tests run on", () => {
  const { packages } = readJson('functions/package-lock.json');
  for (const [name, version] of Object.entries(readJson('functions/package.json').dependencies)) {
    expect([name, packages[`node_modules/${name}`].version]).toEqual([name, version]);
  }
});
