import { hashText } from './hash-text';

test('uses 32-bit MurmurHash3, on which stored hashes depend', () => {
  expect(hashText('hello')).toBe((0x248bfa47).toString(36));
});

test('gives decomposed and composed text the same hash', () => {
  expect(hashText('의해'.normalize('NFD'))).toBe(hashText('의해'));
});
