import { speak } from '@test/locales';

test('a pace is rounded before it is split into minutes and seconds', async () => {
  expect((await speak()).pace(299.6).value).toBe('5:00');
});
