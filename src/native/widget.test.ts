import { widgetModule } from '../../test/native/appModules';
import { widget } from './widget';

it('writes the last visit in format version 1', async () => {
  await widget.update({
    lastVisit: { placeName: 'Avec', emoji: '🥘', day: '2026-12-31' },
  });

  expect(widgetModule.writeContent).toHaveBeenLastCalledWith(
    '{"version":1,"lastVisit":{"placeName":"Avec","emoji":"🥘","day":"2026-12-31"}}',
  );
});

it('writes null for a diary without visits', async () => {
  await widget.update({ lastVisit: null });

  expect(widgetModule.writeContent).toHaveBeenLastCalledWith(
    '{"version":1,"lastVisit":null}',
  );
});
