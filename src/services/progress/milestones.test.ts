import { passDrills } from '../../../test/support/progress-fixtures';
import { createTestServices } from '../../../test/support/test-services';
import { acknowledgeMilestone, findMilestone } from './milestones';

/** Returns the current milestone and acknowledges it. */
function consumeMilestone({ database, clock }) {
  return database.write(async (connection) => {
    const milestone = await findMilestone(connection, clock.getNow().toISODate());
    if (milestone) await acknowledgeMilestone(connection, milestone);
    return milestone;
  });
}

async function createAcknowledgedServices(drillCount) {
  const services = await createTestServices();
  await passDrills(services, drillCount);
  await consumeMilestone(services);
  return services;
}

test('finds no milestone on a fresh install', async () => {
  expect(await consumeMilestone(await createTestServices())).toBeNull();
});

test('finds no milestone after the goal and title are acknowledged', async () => {
  const services = await createAcknowledgedServices(20);

  await passDrills(services, 21);

  expect(await consumeMilestone(services)).toBeNull();
});

test('finds a title at its threshold', async () => {
  const services = await createAcknowledgedServices(19);

  await passDrills(services, 20);

  expect(await consumeMilestone(services)).toEqual({
    metGoal: null,
    earnedTitle: { id: 'apprentice', threshold: 20 },
  });
});

test('finds the goal again on the next date', async () => {
  const services = await createAcknowledgedServices(1);
  services.clock.addTime({ days: 1 });

  await passDrills(services, 1);

  expect(await consumeMilestone(services)).toEqual({
    metGoal: { date: '2027-03-11', streak: 2 },
    earnedTitle: null,
  });
});

test('finds no goal after travel returns to an acknowledged date', async () => {
  const services = await createAcknowledgedServices(1);
  services.clock.addTime({ days: 1 });
  await passDrills(services, 1);
  await consumeMilestone(services);

  services.clock.setZone('America/Los_Angeles');

  expect(await consumeMilestone(services)).toBeNull();
});
