import { createPickedPhoto } from '../../test/fakeMedia';
import { createTestServices, openTestDiary } from '../../test/testDiary';

it('removes a picked photo that a crash left behind, at the next launch', async () => {
  const services = createTestServices();
  const photo = await createPickedPhoto(services.fileSystem);

  await openTestDiary(services);

  expect(await services.fileSystem.exists(photo.path)).toBe(false);
});
