import licenses from '../../config/licenses.json';
import { dependencies } from '../../package.json';

test('`npm run licenses:generate` has listed every dependency', () => {
  expect(licenses.libraries.map(library => library.name)).toEqual(
    Object.keys(dependencies).sort()
  );
});
