import { packages } from '../../functions/package-lock.json';
import { dependencies } from '../../functions/package.json';

test.each(Object.entries(dependencies))(
  "the functions' own lockfile pins %s at %s, the version that the tests run on",
  (name, version) => {
    expect(packages).toHaveProperty([`node_modules/${name}`, 'version'], version);
  },
);
