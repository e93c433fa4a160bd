import { buildRecord } from '../factories';
import { openHome, openParentArea, passGate } from '../flows';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';

test('a goal keeps the parent’s own words when a picture is picked', async () => {
  const { readRecord } = await renderApp();
  await openParentArea();
  await pressButton(/^Star goal/);
  await pressButton('Set a goal');

  await enterText('Treat', ' Visit  Oma’s café ');
  await pressControl('radio', 'Surprise');
  await pressControl('radio', '12 stars, 2 days');
  await pressButton('Save goal');

  expect(readRecord().starGoal).toEqual({
    treatId: 'surprise',
    title: 'Visit Oma’s café',
    targetStars: 12,
    starsBySlot: {},
  });
});

test('a parent marks a full jar as given, from Home through the gate', async () => {
  const starGoal = {
    treatId: 'park',
    title: 'Park',
    targetStars: 3,
    starsBySlot: { '2027-03-09:evening': 3 },
  };
  const { readRecord } = await renderApp({ records: [buildRecord({ starGoal })] });
  await openHome();
  await pressButton('Star jar for Park: 3 of 3 stars');
  await pressButton('Show a grown-up');
  await passGate();

  await pressButton('Mark as given');

  expect(readRecord().starGoal).toBeNull();
});
