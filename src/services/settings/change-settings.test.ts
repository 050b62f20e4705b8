import { passDrills, readGrowth } from '../../../test/support/progress-fixtures';
import { createTestServices } from '../../../test/support/test-services';
import { changeSettings } from './change-settings';

test('keeps a streak of seven days at goal 1 when the goal becomes 20', async () => {
  const services = await createTestServices();
  for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
    services.clock.addTime({ days: 1 });
    await passDrills(services, 1);
  }

  await changeSettings(services, { dailyGoal: 20 });

  expect((await readGrowth(services)).streak).toBe(7);
});

test('applies a lower goal to today and not to yesterday', async () => {
  const services = await createTestServices();
  await changeSettings(services, { dailyGoal: 5 });
  await passDrills(services, 2);
  services.clock.addTime({ days: 1 });
  await passDrills(services, 2);

  await changeSettings(services, { dailyGoal: 2 });

  expect(await readGrowth(services)).toMatchObject({ streak: 1, todayLog: { goalMet: true } });
});

test('writes no daily log for a day without activity', async () => {
  const services = await createTestServices();

  await changeSettings(services, { dailyGoal: 2 });

  expect(await services.driver.executeStatement('SELECT date FROM daily_logs')).toEqual([]);
});

test.each([0, 21, 1.5])('rejects the daily goal %d and keeps the stored one', async (dailyGoal) => {
  const services = await createTestServices();

  await expect(changeSettings(services, { dailyGoal })).rejects.toThrow(`got ${dailyGoal}`);

  expect((await readGrowth(services)).dailyGoal).toBe(1);
});
