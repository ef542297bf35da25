import { findForbiddenSources } from '../../scripts/bundleSources';

const APP_SOURCE = '/src/App.tsx';

it.each([
  '/dev/testLogin.ts',
  '/node_modules/react-native-web/dist/index.js',
  '/node_modules/a/node_modules/react-native-web/dist/index.js',
])('forbids %s', (source) => {
  expect(findForbiddenSources([APP_SOURCE, source])).toEqual([source]);
});

it('forbids a Windows path into dev', () => {
  expect(findForbiddenSources(['/src\\App.tsx', '/dev\\ports.ts'])).toEqual(['/dev/ports.ts']);
});

it("allows a library's own dev directory", () => {
  expect(findForbiddenSources([APP_SOURCE, '/node_modules/a/dev/index.js'])).toEqual([]);
});

it('throws when the paths are not relative to the project root', () => {
  expect(() => findForbiddenSources(['/home/trellis/src/App.tsx'])).toThrow('project root');
});
