import { toFileUri, toPath } from './fileUri';

it('encodes the characters that would end the path of a URI', () => {
  expect(toFileUri('/cache/top #1? 100%.png')).toBe(
    'file:///cache/top%20%231%3F%20100%25.png',
  );
});

it('decodes a file URI to the original path', () => {
  const path = '/cache/Кафе #1 100%.png';

  expect(toPath(toFileUri(path))).toBe(path);
});
